import { z } from 'zod';
import { amountSchema, lineItemSchema, offerFields } from './offers.js';
import { currencySchema, dateSchema, dateTimeSchema, idSchema, languageSchema } from './primitives.js';

export const RECORD_TYPES = ['report', 'offer'];

const limitYear = (schema) =>
  schema.refine((value) => value >= '1900' && value < '3000', 'expected a year from 1900 to 2999');
const revisionSchema = z.int32().min(0);

/** The fields of a record that its author can edit. */
export const recordContentSchema = z.object({
  type: z.enum(RECORD_TYPES),
  customer: z.string().trim().min(1).max(300),
  date: dateSchema,
  title: z.string().trim().min(1).max(300),
  body: z.string().max(100_000),
  amount: amountSchema.nullish(),
  currency: currencySchema.nullish(),
  ...offerFields,
});

/** Returns the editable fields of `record` in a fixed order, with null or [] for an absent one. */
export function pickRecordContent(record) {
  const entries = Object.keys(recordContentSchema.shape).map((field) => [field, record[field] ?? null]);
  return { ...Object.fromEntries(entries), lineItems: record.lineItems ?? [] };
}

const LINE_ITEM_FIELDS = Object.keys(lineItemSchema.shape);

function toComparableContent(record) {
  const { lineItems, ...fields } = pickRecordContent(record);
  return {
    ...fields,
    lineItems: JSON.stringify(lineItems.map((line) => LINE_ITEM_FIELDS.map((field) => line[field]))),
  };
}

/** Returns the editable fields in which two records differ. Null equals absent. */
export function listChangedFields(left, right) {
  const [leftContent, rightContent] = [left, right].map(toComparableContent);
  return Object.keys(leftContent).filter((field) => leftContent[field] !== rightContent[field]);
}

export const isSameRecordContent = (left, right) => listChangedFields(left, right).length === 0;

const revisedRecordSchema = recordContentSchema.extend({
  id: idSchema,
  revision: revisionSchema,
  contactId: idSchema.nullish(),
  date: limitYear(dateSchema),
  validUntil: limitYear(dateSchema).nullish(),
  createdAt: limitYear(dateTimeSchema),
  updatedAt: limitYear(dateTimeSchema),
});

/**
 * Body of `POST /records`. `baseRevision` is the last revision that the sender saw acknowledged, and `changeId` is
 * shared by all its uploads since. With both, the server tells another phone's edit from a lost response.
 */
export const recordUploadSchema = revisedRecordSchema.extend({
  baseRevision: revisionSchema.nullish(),
  changeId: idSchema.nullish(),
});

export const recordReceiptSchema = z.object({ remoteId: z.string().min(1) });
const filedRecordSchema = revisedRecordSchema.extend(recordReceiptSchema.shape);
export const recordPageSchema = z.object({ items: z.array(filedRecordSchema), nextCursor: z.string().nullable() });
export const deletedRecordPageSchema = recordPageSchema.extend({ items: z.array(z.object({ id: idSchema })) });

/** Filters of the web workspace's list and export. */
const recordFilterSchema = z.object({
  search: z.string().trim().max(200).optional(),
  type: z.enum(RECORD_TYPES).optional(),
  memberId: z.uuid().optional(),
  startDate: limitYear(dateSchema).optional(),
  endDate: limitYear(dateSchema).optional(),
});

export const RECORD_LIST_PAGE_SIZE = 25;

export const recordListQuerySchema = recordFilterSchema.extend({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
});
export const recordExportQuerySchema = recordFilterSchema.extend({ lang: languageSchema.default('en') });

/** Dictated notes can hold remarks that are not meant for the customer, so a PDF has them only on request. */
export const offerDocumentQuerySchema = z.object({
  lang: languageSchema.default('en'),
  includesNotes: z.stringbool().default(false),
});
