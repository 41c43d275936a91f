import { applyContact } from './customers/applyContact.js';
import { selectCustomerToken } from './customers/markCustomers.js';
import { applyCustomerToken, setUnclearPhrase, updateRecord } from './draftState.js';
import { extendOfferBody } from './offers/offerBody.js';
import { parseOffer } from './offers/parseOffer.js';
import { MESSAGES } from './replies/messages.js';
import { MAX_TASK_COUNT, createTaskSuggestions } from './tasks/taskSuggestions.js';
import { extendReportBody } from './text/reportBody.js';
import { findVisitDate } from './time/findVisitDate.js';

function toLineItem(
  { description, quantity, unit, unitPrice, periodCount = null, discountPercent = null, price },
  messages,
) {
  const name = description || messages.unnamedLine;
  const period = messages.periodSuffixes[price?.period];
  return {
    description: period ? `${name} (${period})` : name,
    quantity,
    unit,
    unitPrice,
    periodCount,
    discountPercent,
  };
}

function addOffer(draft, dictation, { catalog, today }) {
  const { record } = draft;
  const offer = parseOffer(dictation, { catalog, today });
  const lineItems = [...(record.lineItems ?? [])];
  const hasPrices = lineItems.some(({ unitPrice }) => unitPrice != null);
  const isOtherCurrency = hasPrices && offer.currency && record.currency && offer.currency !== record.currency;
  const priceChoices = [...draft.priceChoices];
  for (const line of offer.lineItems) {
    const lineItem = toLineItem(
      isOtherCurrency ? { ...line, unitPrice: null } : line,
      MESSAGES[dictation.vocabulary.lang],
    );
    // "We can do 9 euros a box" answers the question for the price of an earlier line.
    const openIndex =
      line.isUnattached && line.price.per ? lineItems.findIndex(({ unitPrice }) => unitPrice == null) : -1;
    if (openIndex >= 0) lineItems[openIndex] = { ...lineItems[openIndex], unitPrice: lineItem.unitPrice };
    else lineItems.push(lineItem);
    if (line.priceOptions) priceChoices.push({ description: lineItem.description, amounts: line.priceOptions });
  }
  const fields = {
    lineItems,
    body: extendOfferBody(record.body, dictation, {
      ...offer.tokenSets,
      keepsAll: Boolean(record.dictatedText),
    }),
    currency: (!isOtherCurrency && offer.currency) || record.currency,
    discountPercent: offer.discountPercent ?? record.discountPercent,
    discountAmount: offer.discountAmount ?? record.discountAmount,
    validUntil: offer.validUntil ?? record.validUntil,
  };
  const pricedDraft = { ...updateRecord(draft, fields), priceChoices };
  return offer.unclearPhrase ? setUnclearPhrase(pricedDraft, offer.unclearPhrase) : pricedDraft;
}

/** Returns `draft` with `tasks` that it does not have yet. */
export function addTasks(draft, tasks) {
  const isNew = (task) =>
    !draft.tasks.some(({ id, title, dueAt }) => id === task.id || (title === task.title && dueAt === task.dueAt));
  return { ...draft, tasks: [...draft.tasks, ...tasks.filter(isNew)].slice(0, MAX_TASK_COUNT) };
}

/** Returns `draft` with the customer, date, text, lines and tasks of an analysed dictation added. */
export function addDictation(draft, dictation, { event, today }, catalog) {
  const { record } = draft;
  const customerToken = record.customer ? null : selectCustomerToken(dictation.tokens);
  const namedDraft = applyContact(customerToken ? applyCustomerToken(draft, customerToken) : draft, dictation, {
    contacts: event.contacts,
    catalog,
    customerToken,
  });
  const filledDraft =
    record.type === 'offer'
      ? addOffer(namedDraft, dictation, { catalog, today })
      : updateRecord(namedDraft, {
          body: extendReportBody(record.body, dictation),
          date: (!record.customer && findVisitDate(dictation, { today, customerToken })) || record.date,
        });
  return addTasks(filledDraft, createTaskSuggestions(dictation, { event, customer: filledDraft.record.customer }));
}
