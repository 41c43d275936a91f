import { createRefusalReply } from '../questions/answers/refusalReply.js';
import { completePendingQuestion } from '../questions/clarification.js';
import { EMPTY_PLAN, findIncludingFilter } from '../questions/queryPlan.js';
import { readQuestionContext } from '../questions/questionContext.js';
import { Refusal } from '../questions/refusal.js';
import { computeCustomerSales } from './customerSales.js';
import { describeSales } from './describeSales.js';
import { SUMMARY_MESSAGES, formatSummaryRequest } from './messages.js';
import { resolveCustomer } from './resolveCustomer.js';
import { listSummaryReadings } from './summaryRequest.js';

/** Returns the request that `text` completes by choosing a customer. The sales step handles any other reply. */
function completeRequest(text, pending, environment) {
  try {
    return pending && completePendingQuestion(text, pending, environment);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function askForCustomer({ subject, customers, suggestions }, previous, environment) {
  const isAmbiguous = customers.length > 1;
  const details = {
    phrase: subject,
    prefix: formatSummaryRequest('', environment.lang),
    suffix: '',
    isSalesQuestion: true,
    matches: (isAmbiguous ? customers : suggestions).map((value) => ({ field: 'customer', value })),
  };
  const refusal = new Refusal(isAmbiguous ? 'ambiguousName' : 'unknownWords', details);
  const { pending, attachments = [], ...reply } = createRefusalReply(refusal, environment);
  return {
    ...reply,
    outcome: 'clarify',
    attachments: isAmbiguous
      ? attachments
      : [{ type: 'customerSummary', customer: subject, sales: null }, ...attachments],
    context: { question: { ...previous, pending } },
  };
}

async function offerTopCustomers({ salesSource, lang }) {
  const top = { metric: 'revenue', direction: 'desc', count: 3 };
  const rows = await salesSource.queryAggregates({ groupBy: ['customer'], metrics: ['revenue'], top });
  const options = rows.flatMap(({ keys: [label] }) =>
    label ? { label, text: formatSummaryRequest(label, lang) } : [],
  );
  return {
    outcome: 'clarify',
    text: SUMMARY_MESSAGES[lang].missingCustomer,
    attachments: [{ type: 'choices', options }],
    context: { isSummaryPending: true },
  };
}

/** Answers "Brief me on …". Returns null when the text asks for anything more specific than one customer. */
export async function answerCustomerSummary(turn) {
  const { event, today, salesSource } = turn;
  const { isSummaryPending, ...context } = turn.context;
  // "Which customer?" applies to one turn, whichever step answers it.
  turn.context = context;
  let readings = listSummaryReadings(event.text);
  const isBareName = isSummaryPending === true && readings.length === 0;
  if (isBareName) readings = listSummaryReadings(formatSummaryRequest(event.text, event.lang));
  if (readings.length === 0 && !context.question?.pending) return null;
  const catalog = await salesSource.getCatalog();
  const { pending, ...previous } = readQuestionContext(context, catalog);
  const environment = { salesSource, catalog, today, lang: event.lang, contacts: event.contacts ?? [] };
  const completedRequest = completeRequest(event.text, pending, environment);
  if (completedRequest) readings = listSummaryReadings(completedRequest);
  const isSpoken = event.inputMode === 'voice' && !completedRequest;
  const previousCustomers = findIncludingFilter(previous.plan?.filters ?? [], 'customer')?.values ?? [];
  const resolution = readings.length > 0 && resolveCustomer(readings, { ...environment, isSpoken, previousCustomers });
  if (!resolution || (isBareName && resolution.customers.length === 0)) return null;
  if (resolution.subject === '' && resolution.customers.length === 0) return offerTopCustomers(environment);
  if (resolution.customers.length !== 1) return askForCustomer(resolution, previous, environment);

  const [customer] = resolution.customers;
  const sales = await computeCustomerSales(customer, environment);
  const reply = describeSales(customer, sales, environment);
  // The plan lets a follow-up question refer to the customer. A contact's company must not outlive its sharing.
  const plan = resolution.isFromContact ? undefined : { ...EMPTY_PLAN, filters: reply.interpretation.filters };
  return { ...reply, attachments: [{ type: 'customerSummary', customer, sales }], context: { question: { plan } } };
}
