import { LIMITS } from '@roadlark/protocol';
import {
  MAX_NAME_LENGTH,
  createAnalysisOptions,
  findIncompleteLine,
  findPriceChoice,
  setCustomer,
  setUnclearPhrase,
  updateRecord,
} from '../draftState.js';
import { capitalizeText, skipPhrases, truncateText } from '../text/tokenLists.js';
import { editCustomer } from './editCustomer.js';
import { editRecordDate, editTasks } from './editDates.js';
import { editOffer, updateLine } from './editOffer.js';
import { UNCLEAR_EDIT, listTargetWords, readEdit, reviseBody } from './readEdit.js';

export { UNCLEAR_EDIT };

const MAX_EDIT_LENGTH = 320;

const sliceText = (text, tokens) => text.slice(tokens[0].start, tokens.at(-1).end);

/** "Yes" accepts the one customer, price or total that was proposed. */
function confirmProposal(draft) {
  if (!draft.record.customer)
    return draft.customerChoices.length === 1 ? setCustomer(draft, draft.customerChoices[0]) : null;
  const line = findIncompleteLine(draft);
  if (!line) return draft.unclearPhrase ? setUnclearPhrase(draft, null) : null;
  const amounts = findPriceChoice(draft, line)?.amounts;
  return amounts?.length === 1 ? updateLine(draft, line, { unitPrice: amounts[0] }) : null;
}

function selectPrice(draft, edit) {
  const line = findIncompleteLine(draft);
  const isBarePosition = edit.position && edit.values.length === 0 && listTargetWords(edit).length === 0;
  const unitPrice = isBarePosition
    ? findPriceChoice(draft, line)?.amounts.at(Math.max(-1, edit.position - 1))
    : undefined;
  return unitPrice === undefined ? null : updateLine(draft, line, { unitPrice });
}

function editTitle(draft, { text, tokens, vocabulary }) {
  const endIndex = vocabulary.titleEditLeads.matchAt(tokens, skipPhrases(tokens, 0, [vocabulary.courtesyWords]));
  const title = endIndex
    ? text
        .slice(tokens[endIndex - 1].end)
        .replace(/^[\s:,]+|\.$/g, '')
        .trim()
    : '';
  return title ? updateRecord(draft, { title: truncateText(capitalizeText(title), MAX_NAME_LENGTH) }) : null;
}

/** Applies "replace X with Y" to the body, the descriptions and the task titles. */
function replaceWords(draft, { text, tokens, vocabulary }) {
  const startIndex = vocabulary.replacementLeads.matchAt(tokens, skipPhrases(tokens, 0, [vocabulary.courtesyWords]));
  const separatorIndex = tokens.findIndex(
    (token, index) => index > startIndex && vocabulary.replacementSeparators.has(token),
  );
  if (!startIndex || separatorIndex < 0 || separatorIndex === tokens.length - 1) return null;
  const oldText = sliceText(text, tokens.slice(startIndex, separatorIndex)).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const pattern = new RegExp(`(^|[^\\wÀ-ÿ])${oldText}(?![\\wÀ-ÿ])`, 'gi');
  const replaceIn = (original) =>
    original.replace(pattern, (_match, prefix) => prefix + sliceText(text, tokens.slice(separatorIndex + 1)));
  const { body, lineItems } = draft.record;
  const texts = [
    body,
    ...(lineItems ?? []).map(({ description }) => description),
    ...draft.tasks.map(({ title }) => title),
  ];
  if (texts.every((original) => replaceIn(original) === original)) return null;
  const fields = {
    body: replaceIn(body),
    lineItems: lineItems?.map((line) => ({ ...line, description: replaceIn(line.description) })) ?? null,
  };
  return {
    ...updateRecord(draft, fields),
    tasks: draft.tasks.map((task) => ({ ...task, title: truncateText(replaceIn(task.title), LIMITS.taskTitleLength) })),
  };
}

/** Applies "make it ten percent" to the one such figure in the text of a report. */
function editReportFigure(draft, edit, { options }) {
  const {
    values: [value, otherValue],
    oldValue,
    tokens,
    vocabulary,
  } = edit;
  const isCorrection = oldValue || vocabulary.changeVerbs.occursIn(tokens);
  if (
    draft.record.type !== 'report' ||
    value?.amount === undefined ||
    otherValue ||
    !isCorrection ||
    listTargetWords(edit).length > 0
  )
    return null;
  const isOldValue = ({ type, amount }) => (oldValue ? amount === oldValue.amount : type === value.type);
  const body = reviseBody(draft.record.body, { isOldValue, formatValue: () => value.raw, maxCount: 1 }, options);
  return body === draft.record.body ? UNCLEAR_EDIT : updateRecord(draft, { body });
}

const EDITORS = [
  editTitle,
  editRecordDate,
  selectPrice,
  editOffer,
  editTasks,
  editReportFigure,
  editCustomer,
  replaceWords,
];

/** Returns `draft` changed as the turn asks, `UNCLEAR_EDIT`, or null if the turn is not a correction. */
export function applyEdit(draft, turn, { catalog, answer }) {
  const { event } = turn;
  if (answer) return answer === 'confirm' ? confirmProposal(draft) : null;
  if (event.text.length > MAX_EDIT_LENGTH) return null;
  const options = createAnalysisOptions(turn, catalog, draft.record.type);
  const edit = readEdit(event.text, options);
  // While the customer is being asked for, "the second" answers that question.
  for (const editDraft of draft.customerChoices.length > 0 ? [editTitle, editCustomer, ...EDITORS] : EDITORS) {
    const editedDraft = editDraft(draft, edit, { event, options });
    if (editedDraft) return editedDraft;
  }
  return null;
}
