import { GAP, countDigits, defineWords, listWords, restoreDigits } from './cardText.js';
import { isMobileNumber, normalizePhoneNumber } from './phoneNumbers.js';

/** In order of preference. */
const LABEL_WORDS = {
  mobile: defineWords(`m c mob mobil mobile mobi mobii mobiie mobi1 mobiltelefon mobilfunk mobilnummer handy natel cell
    cellular cellphone cel ceii cellulare funk portable whatsapp text`),
  direct: defineWords('d dd ddi dl dw dir direct direkt durchwahl direktwahl diretto desk'),
  general: defineWords(`t p o w tel te1 tei telefon telephone telefono telefonnummer phone ph fon ruf call office buero
    werkstatt laden shop work festnetz landline geschaeft`),
  central: defineWords('main zentrale switchboard reception empfang sekretariat hq hauptnummer vermittlung'),
  other: defineWords('h hotline toll tollfree freephone notdienst notruf emergency pikett privat private home pager'),
  fax: defineWords('f fx fax telefax facsimile faxnummer efax fox eax telefox telecopie'),
};
const LABEL_TYPES = Object.keys(LABEL_WORDS);
const LABEL_FILLERS = defineWords('line dial no nr number nummer free or and und oder on at me us unter 24h');
const ICON_LABELS = { '📠': ' Fax ', '🖷': ' Fax ', '🖨': ' Fax ', '📱': ' Mobile ' };
const MIN_DIGIT_COUNT = 7;
const FULL_DIGIT_COUNT = 9;

const RUN_PATTERN = /\(?(?:\+ ?)?\(?\d[\d ()./|·•–-]{4,}\d/g;
const NORTH_AMERICAN_PATTERN = /^(1[ .-]?)?\(?[2-9]\d\d\)?[ ./·•–-]{0,3}\d{3}[ .·•–-]{0,3}\d{4}(?!\d)/;
const MISSING_PLUS_PATTERN = /^(?=4[1349] ?(\(0\)| [1-9])(\D*\d){7})/;
const EXTENSION_PATTERN = /^,? ?\(?(ext(ension|n)?|x|app)\.?:? ?\d{1,5}\)?/i;
const DIRECT_DIAL_PATTERN = /^,? ?\(?(?:dw|durchwahl)\.?:? ?-?(\d{1,4})\)?(?![ /-]*\d)/i;
const OTHER_NUMBER_PATTERN =
  /(postfach|box|postale) [\d ]+|\b\d\d?[.:]\d\d ?[-–] ?\d\d?[.:]\d\d(?![.\d])|(^|\s)[0-3]\d\.[01]\d\.(19|20)\d\d\b/gi;

const findLabelType = (word) => LABEL_TYPES.find((type) => LABEL_WORDS[type].has(word));
const isLabelWord = (word) => Boolean(findLabelType(word)) || LABEL_FILLERS.has(word);

function classifyLabel(words) {
  const types = words.map(findLabelType);
  // "Tel./Fax" is one line that also takes calls; "Office fax" is not.
  const takesCalls = words.some((word) => /^(t|p|tel.*|phone|fon)$/.test(word) && findLabelType(word) === 'general');
  if (types.includes('fax') && !takesCalls) return 'fax';
  return ['mobile', 'direct', 'central', 'other', 'general'].find((type) => types.includes(type)) ?? null;
}

/** Reads the label words at the start of `tokens`. `length` is their number of characters. */
function readLabel(tokens) {
  const endIndex = tokens.findIndex((token) => !listWords(token).every(isLabelWord));
  const labelTokens = endIndex < 0 ? tokens : tokens.slice(0, endIndex);
  return { type: classifyLabel(labelTokens.flatMap(listWords)), length: labelTokens.join('').length };
}

const splitTokens = (text) => text.split(/(\s+|-)/);

/** Returns `line` at the same length, with misread digits restored and other kinds of number masked. */
function prepareDigits(line) {
  return line
    .replace(/[A-Za-zÀ-ÿ\d]+/g, (token, offset) => {
      const followsDigit = /\d[ ./)-]{1,3}$/.test(line.slice(0, offset));
      if (/^[\dOoIl]{2,}$/.test(token) && (followsDigit || /\d/.test(token))) return restoreDigits(token);
      if (/^[\dOoIlSBZ]+$/.test(token) && countDigits(token) >= token.length / 2) return restoreDigits(token);
      return token.replace(/([a-z])O(?=\d\d)/, '$10').replace(/^(Te|Mobi)1$/i, '$1l');
    })
    .replace(OTHER_NUMBER_PATTERN, (match) => '_'.repeat(match.length));
}

/** Returns the length of the number at the start of `run`, which may go on with another number. */
function measureNumber(run) {
  const [northAmericanNumber] = NORTH_AMERICAN_PATTERN.exec(run) ?? [];
  if (northAmericanNumber) return northAmericanNumber.length;
  for (const { 0: separator, index } of run.matchAll(/[ /|·•–-]+/g)) {
    if (countDigits(run.slice(0, index)) < FULL_DIGIT_COUNT) continue;
    const rest = run.slice(index + separator.length);
    const startsNumber = /^\(?0/.test(rest) && countDigits(rest.split(/[|·•/]| [–-] /)[0]) > FULL_DIGIT_COUNT;
    const isNewSeparator = /[|·•]/.test(separator) && !run.slice(0, index).includes(separator);
    const isAlternative = /\/ ?-/.test(separator) || (/\S/.test(separator) && countDigits(rest) >= FULL_DIGIT_COUNT);
    if (isNewSeparator || (isAlternative && separator.length > 1) || (startsNumber && countDigits(rest) <= 12))
      return index;
  }
  return run.length;
}

function findNumberSpans(line) {
  const digitLine = prepareDigits(line);
  const spans = [];
  for (const { 0: run, index: runStart } of digitLine.matchAll(RUN_PATTERN)) {
    for (const { index } of run.matchAll(/\(?(?:\+ ?)?\(?\d+/g)) {
      const start = runStart + index;
      if (start < (spans.at(-1)?.end ?? 0)) continue;
      const length = measureNumber(run.slice(index));
      const text = run.slice(index, index + length).replace(MISSING_PLUS_PATTERN, index === 0 ? '+' : '');
      const hasLabel = index === 0 && readLabel(splitTokens(line.slice(0, start)).reverse()).type;
      const isPhone = hasLabel || /^\(?[+0]/.test(text) || NORTH_AMERICAN_PATTERN.test(text);
      if (isPhone && countDigits(text) >= MIN_DIGIT_COUNT) spans.push({ text, start, end: start + length });
    }
  }
  return spans.map(({ text, start, end }) => {
    const [suffix = '', directDial = ''] =
      DIRECT_DIAL_PATTERN.exec(line.slice(end)) ?? EXTENSION_PATTERN.exec(line.slice(end))?.slice(0, 1) ?? [];
    return { text: text + directDial, start, end: end + suffix.length };
  });
}

function readLine(line, lineIndex) {
  const spans = findNumberSpans(line);
  const gaps = [...spans, {}].map(({ start }, index) => line.slice(spans[index - 1]?.end ?? 0, start));
  const readPrefix = (index) => readLabel(splitTokens(gaps[index]).reverse());
  const readSuffix = (index) => readLabel(splitTokens(gaps[index + 1]));
  const hasSuffixLabels =
    spans.length > 0 && !readPrefix(0).type && readSuffix(spans.length - 1).type && !/\d/.test(gaps.at(-1));
  const phones = spans.map(({ text }, index) => {
    const { type, length } = hasSuffixLabels ? readSuffix(index) : readPrefix(index);
    if (hasSuffixLabels) gaps[index + 1] = gaps[index + 1].slice(length);
    else gaps[index] = gaps[index].slice(0, gaps[index].length - length);
    return { text, type, lineIndex };
  });
  return { phones, remainder: gaps.join(GAP) };
}

/** Recognition reads a column of labels apart from its column of numbers; both keep their order. */
function attachDetachedLabels(phones, labels) {
  const unlabelledPhones = phones.filter(({ type }) => !type);
  const followingPhones = unlabelledPhones.filter(({ lineIndex }) => lineIndex > labels[0]?.lineIndex);
  const labelledPhones = unlabelledPhones.length === labels.length ? unlabelledPhones : followingPhones;
  return phones.map((phone) => ({ ...phone, type: phone.type ?? labels[labelledPhones.indexOf(phone)]?.type ?? null }));
}

/** Returns the `phones` as `{ text, type }`, where `type` comes from the label, and the remaining `lines`. */
export function extractPhones(cardLines) {
  const phones = [];
  const labels = [];
  const lines = cardLines.map((cardLine, lineIndex) => {
    const line = cardLine.replace(/📠|🖷|🖨|📱/g, (icon) => ICON_LABELS[icon]).replace(/\bF ?a ?[x×](?![a-z])/gi, 'Fax');
    const words = listWords(line);
    if (words.every(isLabelWord) && classifyLabel(words)) {
      const wordGroups = /[/&+]/.test(line) ? [words] : words.filter((word) => word !== 'w').map((word) => [word]);
      labels.push(...wordGroups.map((group) => ({ type: classifyLabel(group), lineIndex })).filter(({ type }) => type));
      return '';
    }
    const result = readLine(line, lineIndex);
    phones.push(...result.phones);
    return result.remainder;
  });
  return { lines, phones: attachDetachedLabels(phones, labels) };
}

/** Returns the callable numbers in E.164, best first. A fax number is never among them. */
export function rankPhoneNumbers(phones, country) {
  return phones
    .flatMap(({ text, type }) => {
      const number = type !== 'fax' && normalizePhoneNumber(text.replace(/[|·•–]/g, ' '), country);
      if (!number) return [];
      const isTollFree = /^\+(18(00|33|44|55|66|77|88)|4[1349]800)/.test(number);
      const labelRank = LABEL_TYPES.indexOf(isTollFree ? 'other' : (type ?? 'general'));
      return { number, rank: labelRank - (isMobileNumber(number) ? LABEL_TYPES.length : 0) };
    })
    .sort((left, right) => left.rank - right.rank)
    .map(({ number }) => number);
}
