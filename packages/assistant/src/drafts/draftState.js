import { amountSchema, draftRecordSchema, taskSuggestionSchema } from '@roadlark/protocol';
import { z } from 'zod';
import { computeLineTotal, computeOfferTotal } from './offers/offerTotals.js';
import { MAX_LINE_COUNT } from './offers/parseOffer.js';
import { MESSAGES } from './replies/messages.js';
import { MAX_TASK_COUNT } from './tasks/taskSuggestions.js';
import { truncateText } from './text/tokenLists.js';

const MAX_CHOICE_COUNT = 5;
export const MAX_NAME_LENGTH = 300;

const draftSchema = z.object({
  record: draftRecordSchema,
  tasks: z.array(taskSuggestionSchema).max(MAX_TASK_COUNT).catch([]),
  /** Customers between which the speaker has to choose. */
  customerChoices: z.array(z.string().min(1).max(MAX_NAME_LENGTH)).max(MAX_CHOICE_COUNT).catch([]),
  /** Unconfirmed prices of the lines with these descriptions. `date` is set for the customer's last price. */
  priceChoices: z
    .array(
      z.object({
        description: z.string(),
        amounts: z.array(amountSchema).min(1).max(2),
        date: z.iso.date().optional(),
      }),
    )
    .max(MAX_LINE_COUNT)
    .catch([]),
  /** Words of an offer that its total does not express. The amount is null until the speaker confirms or changes it. */
  unclearPhrase: z.string().max(MAX_NAME_LENGTH).nullable().catch(null),
  /** Set by "new report": the next dictation starts another draft. */
  isSuspended: z.boolean().catch(false),
});

const EMPTY_CATALOG = { currency: null, fields: [], values: { customer: [], product: [] }, synonyms: [] };

/** Returns the open draft of `turn`, or null. A contact that the turn does not carry is unlinked. */
export function readDraft({ context, event }) {
  const draft = draftSchema.safeParse(context.draft).data ?? null;
  if (draft?.record.contactId && !event.contacts?.some(({ id }) => id === draft.record.contactId))
    draft.record.contactId = null;
  return draft;
}

/** Returns the names that a draft may use. The demo dataset's are fictional, so it never supplies any. */
export async function getDraftCatalog({ draftCatalog, salesSource }) {
  if (draftCatalog) return draftCatalog;
  const catalog = await salesSource?.getCatalog();
  return catalog && !catalog.isDemo ? catalog : { ...EMPTY_CATALOG, currency: catalog?.currency ?? null };
}

/** Returns the options of `analyzeDictation` for a record of `type`. */
export function createAnalysisOptions({ event, today }, catalog, type) {
  return { lang: event.lang, today, type, catalog, isSpoken: event.inputMode === 'voice' };
}

const formatTitle = ({ type, customer }, lang) =>
  truncateText(MESSAGES[lang].formatTitle(type, customer), MAX_NAME_LENGTH);

export function createEmptyDraft({ event, today }, type, catalog) {
  const offerFields = {
    currency: catalog.currency ?? null,
    lineItems: [],
    discountPercent: null,
    discountAmount: null,
    validUntil: null,
  };
  const unknownFields = { customer: null, contactId: null, amount: null, currency: null, lineItems: null };
  const record = {
    id: event.id,
    type,
    date: today,
    title: formatTitle({ type }, event.lang),
    body: '',
    dictatedText: '',
    ...unknownFields,
  };
  return {
    record: { ...record, ...(type === 'offer' && offerFields) },
    tasks: [],
    customerChoices: [],
    priceChoices: [],
    unclearPhrase: null,
    isSuspended: false,
  };
}

/** Returns `draft` with `fields` set on its record and the totals of an offer with lines recomputed. */
export function updateRecord(draft, fields) {
  const record = { ...draft.record, ...fields };
  if (!record.lineItems?.length && !draft.record.lineItems?.length) return { ...draft, record };
  const lineItems = record.lineItems.map((line) => ({ ...line, total: computeLineTotal(line) }));
  const total = computeOfferTotal(record);
  const isAnswered = total !== (computeOfferTotal(draft.record) ?? total);
  const unclearPhrase = isAnswered ? null : draft.unclearPhrase;
  return { ...draft, unclearPhrase, record: { ...record, lineItems, amount: unclearPhrase ? null : total } };
}

export const setUnclearPhrase = (draft, phrase) =>
  updateRecord({ ...draft, unclearPhrase: phrase && truncateText(phrase, MAX_NAME_LENGTH) }, {});

/** Sets the customer on the record, on its tasks and in its title, unless the user has changed that. */
export function setCustomer(draft, name) {
  const { record } = draft;
  const customer = name && truncateText(name, MAX_NAME_LENGTH);
  const titleLang = Object.keys(MESSAGES).find((lang) =>
    [record.customer, null].some((previous) => formatTitle({ ...record, customer: previous }, lang) === record.title),
  );
  const title = titleLang ? formatTitle({ ...record, customer }, titleLang) : record.title;
  const contactId = record.customer && record.customer !== customer ? null : record.contactId;
  const priceChoices = draft.priceChoices.filter(({ date }) => !date);
  return {
    ...updateRecord(draft, { customer, title, contactId }),
    tasks: draft.tasks.map((task) => ({ ...task, customer })),
    customerChoices: [],
    priceChoices,
  };
}

/** Applies a `customer` token: its name, or else the choice between its candidates and the name as spoken. */
export function applyCustomerToken(draft, { name, candidates, spokenName }) {
  if (name) return setCustomer(draft, name);
  const isOwnChoice = spokenName && candidates.length === 1 && spokenName !== candidates[0];
  const choices = [...candidates, ...(isOwnChoice ? [spokenName] : [])].slice(0, MAX_CHOICE_COUNT);
  return {
    ...setCustomer(draft, null),
    customerChoices: choices.map((choice) => truncateText(choice, MAX_NAME_LENGTH)),
  };
}

export const findIncompleteLine = ({ record }) =>
  record.lineItems?.find(({ quantity, unitPrice }) => quantity == null || unitPrice == null);
export const findPriceChoice = (draft, line) =>
  draft.priceChoices.find(({ description }) => description === line?.description && line.unitPrice == null);
