import { findIncompleteLine, findPriceChoice, updateRecord } from '../draftState.js';
import { priceAsTotal } from '../offers/priceFields.js';
import { findNamedCurrency, findValidity } from '../offers/offerTerms.js';
import { UNCLEAR_EDIT, filterTargets, listTargetWords } from './readEdit.js';

// "Make it 350" changes the one figure that is within this factor of 350.
const MAX_CHANGE_FACTOR = 2.5;

/** Returns `draft` with `fields` set on `line`. */
export function updateLine(draft, line, fields) {
  return updateRecord(draft, {
    lineItems: draft.record.lineItems.map((other) => (other === line ? { ...line, ...fields } : other)),
  });
}

/** Returns the fields that `value` can be meant for, from the words around it. */
function listFieldNames(value, { tokens, vocabulary }) {
  const index = tokens.indexOf(value);
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (
    value.type === 'money' ||
    (!Number.isInteger(value.amount) && !vocabulary.units.has(next)) ||
    vocabulary.unitPricePrefixes.has(previous) ||
    vocabulary.perWords.has(next)
  )
    return ['unitPrice'];
  const countsNoun = listTargetWords({ tokens: next ? [next] : [], vocabulary }, [vocabulary.totalCues]).length > 0;
  if (
    countsNoun ||
    vocabulary.quantityWords.occursIn(tokens) ||
    tokens.slice(index + 1).some(({ type }) => type === 'money')
  )
    return ['quantity'];
  return vocabulary.priceWords.occursIn(tokens) || vocabulary.totalCues.occursIn(tokens)
    ? ['unitPrice']
    : ['unitPrice', 'quantity'];
}

function selectField(lines, value, edit) {
  const fieldNames =
    value.duration && lines.some(({ periodCount }) => periodCount) ? ['periodCount'] : listFieldNames(value, edit);
  const fields = lines.flatMap((line) => fieldNames.map((name) => ({ line, name, amount: line[name] })));
  const isNear = ({ amount }) =>
    [value.amount, value.alternativeAmount].some(
      (reading) => reading && amount && Math.max(amount / reading, reading / amount) <= MAX_CHANGE_FACTOR,
    );
  const openFields =
    edit.vocabulary.changeVerbs.occursIn(edit.tokens) && fields.some(isNear)
      ? []
      : fields.filter(({ amount, name }) => amount == null && name !== 'periodCount');
  const selections = edit.oldValue
    ? [fields.filter(({ amount }) => amount === edit.oldValue.amount)]
    : [openFields.slice(0, 1), fields, fields.filter(isNear)];
  return selections.find((selection) => selection.length === 1)?.[0];
}

function editPrice(draft, line, value, { tokens, vocabulary }) {
  const { record } = draft;
  const isOtherCurrency = value.currency && record.currency && value.currency !== record.currency;
  if (isOtherCurrency && record.lineItems.some((other) => other !== line && other.unitPrice != null))
    return UNCLEAR_EDIT;
  // "Six forty" is 640 if the price was about that high.
  const choice = findPriceChoice(draft, line);
  const expectedPrice = line.unitPrice ?? (choice?.date && choice.amounts[0]);
  const amount = value.alternativeAmount && expectedPrice > value.amount * 10 ? value.alternativeAmount : value.amount;
  const fields =
    vocabulary.totalCues.occursIn(tokens) && line.quantity ? priceAsTotal(line, amount) : { unitPrice: amount };
  return updateRecord(updateLine(draft, line, fields), { currency: value.currency ?? record.currency });
}

function applyValue(draft, value, edit, lineIndexes, isTargeted) {
  const { record } = draft;
  const lines = lineIndexes.map((index) => record.lineItems[index]);
  if (value.type === 'percent') {
    const discountedLines = isTargeted
      ? lines
      : lines.filter(({ discountPercent }) => discountPercent && !record.discountPercent);
    const isWhole = discountedLines.length === 0 || edit.vocabulary.wholeOfferCues.occursIn(edit.tokens);
    if (value.amount > 100 || (!isWhole && discountedLines.length > 1)) return UNCLEAR_EDIT;
    return isWhole
      ? updateRecord(draft, { discountPercent: value.amount })
      : updateLine(draft, discountedLines[0], { discountPercent: value.amount });
  }
  if (edit.values.length === 1 && edit.vocabulary.discountCues.occursIn(edit.tokens)) {
    const isPercent = value.type === 'number' && value.amount <= 100 && !record.discountAmount;
    return updateRecord(draft, { [isPercent ? 'discountPercent' : 'discountAmount']: value.amount });
  }
  const isOfferTotal =
    !isTargeted && lines.length > 1 && record.amount != null && edit.vocabulary.totalCues.occursIn(edit.tokens);
  const field = isOfferTotal ? null : selectField(lines, value, edit);
  if (!field || (field.name !== 'unitPrice' && value.amount === 0)) return UNCLEAR_EDIT;
  if (
    field.name === 'periodCount' &&
    !new RegExp(`${value.duration.unit}|${edit.tokens[edit.tokens.indexOf(value) + 1].value.slice(0, 4)}`, 'i').test(
      field.line.description,
    )
  )
    return UNCLEAR_EDIT;
  return field.name === 'unitPrice'
    ? editPrice(draft, field.line, value, edit)
    : updateLine(draft, field.line, { [field.name]: value.amount });
}

function applyRemoval(draft, { tokens, vocabulary }, lines, isTargeted) {
  const lineItems = draft.record.lineItems ?? [];
  if (vocabulary.discountCues.occursIn(tokens.filter(({ value }) => value !== 'off'))) {
    const undiscountedLines = lineItems.map((line) =>
      lines.includes(line) ? { ...line, discountPercent: null } : line,
    );
    return updateRecord(draft, {
      lineItems: undiscountedLines,
      ...(!isTargeted && { discountPercent: null, discountAmount: null }),
    });
  }
  const removedLines = isTargeted ? lines : [findIncompleteLine(draft)].filter(Boolean);
  return removedLines.length === 1
    ? updateRecord(draft, { lineItems: lineItems.filter((line) => line !== removedLines[0]) })
    : UNCLEAR_EDIT;
}

/** Applies a change of a quantity, price, discount, currency or validity, or removes a line. Else returns null. */
export function editOffer(draft, edit, { options }) {
  if (draft.record.type !== 'offer') return null;
  const { tokens, values, position, vocabulary } = edit;
  const validity = findValidity(tokens, { vocabulary, today: options.today });
  if (validity)
    return tokens.length <= validity.tokens.length + 3 && values.length <= 1
      ? updateRecord(draft, { validUntil: validity.validUntil })
      : null;

  const {
    priceWords,
    quantityWords,
    lineWords,
    discountCues,
    removalCues,
    totalCues,
    wholeOfferCues,
    units,
    timeUnits,
    currencies,
  } = vocabulary;
  const isRemoval = removalCues.occursIn(tokens) && values.length === 0;
  const fieldWords = [
    priceWords,
    quantityWords,
    lineWords,
    discountCues,
    vocabulary.removalWords,
    totalCues,
    wholeOfferCues,
    ...Object.values({ ...timeUnits, ...currencies }),
  ];
  const lineItems = draft.record.lineItems ?? [];
  const findLines = (words) =>
    filterTargets(lineItems, ({ unit, description }) => `${unit ?? ''} ${description}`, words, position);
  const [namedWords, namedLines] =
    [fieldWords, [...fieldWords, units]]
      .map((sets) => listTargetWords(edit, sets))
      .map((words) => [words, findLines(words)])
      .find(([, lines]) => lines.length > 0) ?? [];
  const isAddition = vocabulary.additionCues.has(tokens[0]) && values[0]?.type === 'number';
  if (!namedLines || isAddition || values.some(({ amount }) => amount === undefined)) return null;

  const isTargeted = namedWords.length > 0 || Boolean(position);
  const currency = findNamedCurrency(tokens, vocabulary);
  if (values.length === 0)
    return currency
      ? updateRecord(draft, { currency })
      : isRemoval
        ? applyRemoval(draft, edit, namedLines, isTargeted)
        : null;
  const lineIndexes = namedLines.map((line) => lineItems.indexOf(line));
  return values.reduce(
    (result, value) =>
      result === UNCLEAR_EDIT
        ? result
        : applyValue(result, value, edit, lineIndexes, isTargeted && lineItems.length > 1),
    draft,
  );
}
