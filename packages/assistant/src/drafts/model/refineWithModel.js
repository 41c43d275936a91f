import { LIMITS } from '@roadlark/protocol';
import { foldText, tokenizeText } from '../../language/tokens.js';
import { writeReportPrompt } from '../../prompts/writeReport.js';
import { addTasks } from '../addDictation.js';
import { readValues } from '../analyzeDictation.js';
import { createAnalysisOptions, updateRecord } from '../draftState.js';
import { isContentWord, isSameNoun } from '../offers/itemWords.js';
import { computeOfferTotal } from '../offers/offerTotals.js';
import { combineDueTokens, selectDueTokens } from '../tasks/dueTimes.js';
import { createTaskId } from '../tasks/taskSuggestions.js';
import { formatSections } from '../text/reportBody.js';
import { capitalizeText, filterByType, truncateText } from '../text/tokenLists.js';
import { resolveDueAt } from '../time/resolveDueAt.js';
import { containsValue, isSupportedText } from './isSupportedText.js';

/** Takes the model's prose if it invents nothing and keeps every amount of money and percentage. */
function refineBody(draft, { discussed, competitors, nextSteps }, { dictation, isSupported, options }) {
  const text = [discussed, competitors, nextSteps].join('\n');
  const { tokens } = readValues(text, { ...options, catalog: null });
  const keepsFigures = ['money', 'percent'].every((type) =>
    filterByType(dictation.tokens, type).every((value) => containsValue(tokens, value)),
  );
  const isUsable = draft.record.type === 'report' && discussed && keepsFigures && isSupported(text);
  return isUsable
    ? updateRecord(draft, { body: formatSections({ discussed, competitors, nextSteps }, options.lang) })
    : draft;
}

/** A customer that only the model found is proposed, never set. */
function proposeCustomer(draft, { customer }, { event }) {
  const isOpen = !draft.record.customer && draft.customerChoices.length === 0;
  return isOpen && customer && foldText(event.text).includes(foldText(customer))
    ? { ...draft, customerChoices: [customer] }
    : draft;
}

/** Adds the tasks that the grammar did not find. The model quotes the words of a due date, and code resolves them. */
function refineTasks(draft, reply, { dictation, isSupported, options, event }) {
  const listNouns = (title) => tokenizeText(title).filter((token) => isContentWord(token, dictation.vocabulary));
  const knownNouns = draft.tasks.flatMap(({ title }) => listNouns(title));
  const tasks = reply.tasks.flatMap(({ title, dueText }, index) => {
    const dueTokens = selectDueTokens(readValues(dueText ?? '', { ...options, type: 'report', catalog: null }).tokens);
    const hasSpokenDate =
      !dueText || (dueTokens.length > 0 && dueTokens.every((value) => containsValue(dictation.tokens, value)));
    const sharesNoun = (tokens) => listNouns(title).some((noun) => tokens.some((token) => isSameNoun(noun, token)));
    const isOpenAction = ({ subject, isPast, tokens }) =>
      subject !== 'other' && !isPast && !dictation.vocabulary.negations.occursIn(tokens);
    const hasSource = dictation.clauses.some((clause) => isOpenAction(clause) && sharesNoun(clause.tokens));
    if (sharesNoun(knownNouns) || !hasSource || !hasSpokenDate || !isSupported(title)) return [];
    const dueAt = dueText ? resolveDueAt(combineDueTokens(dueTokens), event) : null;
    const id = createTaskId(event, draft.tasks.length + index);
    return {
      id,
      title: truncateText(capitalizeText(title), LIMITS.taskTitleLength),
      dueAt,
      customer: draft.record.customer,
    };
  });
  return addTasks(draft, tasks);
}

/** Takes the model's lines if all their figures were spoken and their computed total is the grammar's, where it has lines. */
function refineLines(draft, { lineItems }, { dictation, isSupported }) {
  const { record } = draft;
  const isSpoken = (amount) => containsValue(dictation.tokens, { type: 'number', amount });
  const isSupportedLine = ({ description, quantity, unit, unitPrice }) =>
    (quantity === 1 || isSpoken(quantity)) &&
    (unitPrice === null || isSpoken(unitPrice)) &&
    isSupported(`${description} ${unit ?? ''}`);
  if (record.type !== 'offer' || lineItems.length === 0 || !lineItems.every(isSupportedLine)) return draft;
  if (record.amount !== null)
    return computeOfferTotal({ ...record, lineItems }) === record.amount ? updateRecord(draft, { lineItems }) : draft;
  if (record.lineItems.length > 0) return draft;
  // The grammar found no price, so the model's reading of one counts only once the speaker confirms it.
  const priceChoices = lineItems
    .filter(({ unitPrice }) => unitPrice !== null)
    .map(({ description, unitPrice }) => ({ description, amounts: [unitPrice] }));
  return {
    ...updateRecord(draft, { lineItems: lineItems.map((line) => ({ ...line, unitPrice: null })) }),
    priceChoices,
  };
}

/** Returns the built-in `draft` improved by the parts of the model's reply that the dictation supports. */
export async function refineWithModel(draft, dictation, turn, catalog) {
  const { event, languageModel, signal } = turn;
  const { type, customer } = draft.record;
  const options = { ...createAnalysisOptions(turn, catalog, type), lang: dictation.vocabulary.lang };
  const reply = await languageModel
    .generateJson(writeReportPrompt, { type, lang: options.lang, dictation: event.text }, { signal })
    .catch(() => null);
  if (!reply) return draft;
  const context = {
    dictation,
    options,
    event,
    isSupported: (text) => isSupportedText(text, dictation, { customer, options }),
  };
  return [refineBody, proposeCustomer, refineTasks, refineLines].reduce(
    (result, refine) => refine(result, reply, context),
    draft,
  );
}
