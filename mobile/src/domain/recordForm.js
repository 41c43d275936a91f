import { computeLineTotal, computeOfferTotal, parseDigits } from '@roadlark/assistant';
import { formatDefaultTitle, getCustomTitle } from '@roadlark/assistant/records';
import { currencySchema, lineItemSchema, recordContentSchema } from '@roadlark/protocol';
import { z } from 'zod';

const OFFER_NUMBER_FIELDS = ['amount', 'discountPercent', 'discountAmount'];
const LINE_NUMBER_FIELDS = ['quantity', 'unitPrice', 'periodCount', 'discountPercent'];
const MONEY_FIELDS = ['amount', 'discountAmount', 'unitPrice'];
const ERROR_KEYS = { quantity: 'positive', periodCount: 'positive', discountPercent: 'percent' };

const mapFields = (fields, getValue) => Object.fromEntries(fields.map((field) => [field, getValue(field)]));

/** Returns null for an empty `text` and NaN for one that is no number. */
function parseNumberText(text, lang) {
  const [, sign, digits] = /^([-−]?)(.*?)[.,]?$/.exec(text.replace(/\s/g, ''));
  if (!sign && !digits) return null;
  return (sign ? -1 : 1) * (parseDigits(digits.replace(/^[.,]/, '0$&'), lang) ?? NaN);
}

function formatNumberFields(source, fields, lang) {
  return mapFields(fields, (field) => {
    const digits = String(source[field] ?? '');
    const padding = MONEY_FIELDS.includes(field) && /\.\d$/.test(digits) ? '0' : '';
    return digits.replace('.', lang === 'de' ? ',' : '.') + padding;
  });
}

export function toLineItemValues(lineItem, lang) {
  return {
    description: lineItem.description ?? '',
    unit: lineItem.unit ?? '',
    ...formatNumberFields(lineItem, LINE_NUMBER_FIELDS, lang),
  };
}

/** Returns the form's values for `record`, with numbers as text in the notation of `lang`. */
export function toFormValues(record, lang) {
  return {
    ...mapFields(['type', 'customer', 'date', 'body', 'currency'], (field) => record[field] ?? ''),
    // A default title is left empty, so that it follows a change of customer.
    title: getCustomTitle(record),
    ...formatNumberFields(record, OFFER_NUMBER_FIELDS, lang),
    ...(record.lineItems?.length > 0 && { amount: '' }),
    validUntil: record.validUntil ?? null,
    lineItems: (record.lineItems ?? []).map((lineItem) => toLineItemValues(lineItem, lang)),
  };
}

function defineNumberFields(schema, fields, lang) {
  return mapFields(fields, (field) =>
    z
      .string()
      .transform((text) => parseNumberText(text, lang))
      .refine(
        (value) => schema.shape[field].safeParse(value).success,
        `records:validation.${ERROR_KEYS[field] ?? 'number'}`,
      ),
  );
}

/** The form shows the typed amount only without lines and the discounts only with them; a hidden field is ignored. */
function clearHiddenFigures(values) {
  return { ...values, ...(values.lineItems.length > 0 ? { amount: '' } : { discountPercent: '', discountAmount: '' }) };
}

function computeTotals(offer) {
  const lineItems = offer.lineItems.map((lineItem) => ({
    ...lineItem,
    unit: lineItem.unit.trim() || null,
    total: computeLineTotal(lineItem),
  }));
  return { ...offer, lineItems, amount: offer.amount ?? computeOfferTotal(offer) };
}

/** Converts the figures among the form's values, and the `otherFields`, to an offer with exact totals. */
export function createOfferFiguresSchema(lang, otherFields) {
  const lineSchema = lineItemSchema.extend(defineNumberFields(lineItemSchema, LINE_NUMBER_FIELDS, lang));
  const valuesSchema = z.object({
    ...otherFields,
    ...defineNumberFields(recordContentSchema, OFFER_NUMBER_FIELDS, lang),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine((code) => currencySchema.safeParse(code).success, 'records:validation.currency'),
    lineItems: z.array(lineSchema),
  });
  return z.preprocess(clearHiddenFigures, valuesSchema).transform(computeTotals);
}

function createContentSchema(type, lang) {
  const { shape } = recordContentSchema;
  const commonFields = mapFields(['type', 'customer', 'date', 'title', 'body'], (field) => shape[field]);
  if (type === 'report') return z.object(commonFields);
  return createOfferFiguresSchema(lang, { ...commonFields, validUntil: shape.validUntil })
    .refine(({ amount, discountAmount }) => !(discountAmount > 0 && amount < 0), {
      path: ['discountAmount'],
      error: 'records:validation.discount',
    })
    .refine(({ date, validUntil }) => !validUntil || validUntil >= date, {
      path: ['validUntil'],
      error: 'records:validation.validUntil',
    });
}

/** Returns the schema that converts the form's values to the content of a record of `type`. */
export function createRecordFormSchema(type, lang) {
  function fillTitle(values) {
    return {
      ...values,
      title: values.title.trim() || formatDefaultTitle({ type, customer: values.customer.trim() }, lang),
    };
  }
  return z.preprocess(fillTitle, createContentSchema(type, lang));
}
