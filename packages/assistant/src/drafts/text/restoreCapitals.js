import { MONTH_NUMBERS, WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import { isLegalForm } from '../../language/names/index.js';
import { foldText, tokenizeText } from '../../language/tokens.js';
import { isCompanyWord } from '../customers/catalogMentions.js';
import { formatName } from '../customers/newNames.js';
import { isFunctionWord, resemblesCommonWord } from '../vocabulary/index.js';
import { isGermanNoun } from './isGermanNoun.js';
import { capitalizeText, isCapitalizedWord } from './tokenLists.js';

const MAX_NAME_TOKEN_COUNT = 16;
const GERMAN_TIME_NOUN_PATTERN =
  /^(uhr|ende|anfang|mitte|(vor|nach)?mittag|abend|minuten?|stunden?|tagen?|wochen?|monat|quartal|jahr|kalender|wochen)/;

function removeLegalForm(name) {
  const legalForm = tokenizeText(name).find(({ value }, index) => index > 0 && isLegalForm(value));
  return name.slice(0, legalForm?.start).replace(/[\s,&]+$/, '');
}

/** Returns the words of the customer's `name` that were spoken, in its spelling, also if the recogniser split them. */
function formatSpokenName({ name, parts }) {
  const joinLetters = (tokens) =>
    tokens.map(({ value }) => value.replace(/^[au]nd$/, '&').replace(/[.'-]/g, '')).join('');
  const nameTokens = tokenizeText(name ?? '').slice(0, MAX_NAME_TOKEN_COUNT);
  const suffix = (!/['’]s\b/.test(name ?? '') && /['’]s$/.exec(parts.at(-1).raw)?.[0]) || '';
  const spokenLetters = joinLetters(parts).slice(0, suffix ? -1 : undefined);
  for (const [startIndex, { type, start }] of nameTokens.entries()) {
    const last = nameTokens.find((_, index) => joinLetters(nameTokens.slice(startIndex, index + 1)) === spokenLetters);
    if (last && type !== 'symbol') return name.slice(start, last.end) + suffix;
  }
  return formatName(parts);
}

function formatTime(text, { lang }) {
  return text
    .replace(/[a-zäöü]+/gi, (word) => {
      const value = foldText(word);
      const isNoun = lang === 'de' && GERMAN_TIME_NOUN_PATTERN.test(value) && !/(tag|abend)s$/.test(value);
      const isName = WEEKDAY_NUMBERS.has(value.replace(/(tag|woch).+/, '$1')) || MONTH_NUMBERS.has(value);
      return value === 'kw' ? 'KW' : isNoun || isName ? capitalizeText(word) : word;
    })
    .replace(/(heute|gestern) morgen/, '$1 Morgen');
}

/** Recognises "I", a title, and an unknown word where a person or a supplier is named: "ring moira". */
function isEnglishProperNoun({ tokens, verb }, index, vocabulary) {
  const token = tokens[index];
  if (/^i('|$)|^(mrs?|ms|dr|christmas|easter|english|german|french)$/.test(token.value)) return true;
  if (token === verb || isFunctionWord(token, vocabulary)) return false;
  if (vocabulary.personTitles.has(tokens[index - 1])) return true;
  const isUnknown =
    !resemblesCommonWord(token, vocabulary) &&
    !vocabulary.deliverables.has(token) &&
    !/(ing|ly|[^']s)$/.test(token.value);
  return (
    isUnknown &&
    (vocabulary.nameLeads.measureBefore(tokens, index) > 0 || vocabulary.nameFollowers.matchAt(tokens, index + 1) > 0)
  );
}

/** Returns the proper words in the names and towns of the customers that `clauses` mention. */
function collectNameWords(clauses, vocabulary, catalog) {
  const names = new Set(clauses.flatMap(({ tokens }) => tokens.flatMap(({ name }) => name ?? [])));
  const words = [...names]
    .flatMap((name) => [name, ...(catalog.customerCities?.get(name) ?? [])])
    .flatMap(tokenizeText);
  const isProperWord = (word) => !isCompanyWord(word) && !resemblesCommonWord(word, vocabulary);
  return new Set(words.filter(isProperWord).map(({ value }) => value));
}

/** Sets the capitals that a speech recogniser omits on the tokens of `clauses`: names, "I" and German nouns. */
export function restoreCapitals(clauses, { vocabulary, catalog }) {
  const nameWords = collectNameWords(clauses, vocabulary, catalog);
  const isCased = clauses.some(({ tokens, opensSentence }) =>
    tokens.some((token, index) =>
      (token.parts ?? [token]).slice(Number(opensSentence && index === 0)).some(isCapitalizedWord),
    ),
  );
  const takesCapital = vocabulary.lang === 'de' ? isGermanNoun : isEnglishProperNoun;
  for (const clause of clauses) {
    clause.tokens.forEach((token, index) => {
      if (token.type === 'customer')
        token.raw = token.isMisheard ? removeLegalForm(token.name) : formatSpokenName(token);
      if (token.type === 'time') token.raw = formatTime(token.raw, vocabulary);
      if (isCased || token.type !== 'word' || /[@.]./.test(token.raw)) return;
      if (vocabulary.acronyms.has(token) || /^[a-z]{1,3}\d+$/.test(token.raw)) token.raw = token.raw.toUpperCase();
      else if (
        WEEKDAY_NUMBERS.has(token.value) ||
        nameWords.has(token.value) ||
        takesCapital(clause, index, vocabulary)
      )
        token.raw = capitalizeText(token.raw);
    });
  }
}
