import { CONFIDENT_NAME_SIMILARITY, createNameIndex, getCatalogNameIndex, matchName } from '../language/names/index.js';
import { readNumber } from '../language/numbers/index.js';
import { Refusal } from './refusal.js';
import { tokenizeQuestion } from './spans/questionTokens.js';
import { getWordTags } from './vocabulary/lexicon.js';

const MAX_REPLY_LENGTH = 200;
const NEUTRAL_TYPES = new Set(
  'filler preposition boundary hesitation confirmation correction reference we verb title smallTalk opener'.split(' '),
);
const NEUTRAL_WORD_PATTERN = /^(one|mean|meant|meinte|gemeint|option|nummer|genau|exactly)$/;
const YES_PATTERN = /^(genau|exactly|right|ok|okay|gerne?)$/;
const NO_PATTERN = /^(no|nope|nein|nee|neither|none|weder|keine[nrs]?)$/;

function selectByPosition(options, words, lang) {
  if (words.length !== 1) return [];
  if (/^(last|latter|letzte[nrs]?|letztere[nrs]?)$/.test(words[0].value))
    return options.length <= 4 ? options.slice(-1) : [];
  const option =
    options[(/^(former|erstere[nrs]?)$/.test(words[0].value) ? 1 : readNumber(words, 0, { lang })?.value) - 1];
  return option ? [option] : [];
}

function selectByDescription(options, words, { catalog, lang }) {
  const phrase = words.map(({ raw }) => raw).join(' ');
  const listValues = (index) =>
    matchName(index, phrase)
      .filter(({ similarity }) => similarity >= CONFIDENT_NAME_SIMILARITY)
      .map(({ value }) => value);
  const names = listValues(createNameIndex(options.flatMap(({ value }) => value ?? [])));
  const cities = listValues(getCatalogNameIndex(catalog, 'city'));
  const fields = words.length === 1 ? getWordTags(words[0].value, lang).map(({ value }) => value) : [];
  const selections = [
    options.filter(({ value }) => names.includes(value)),
    options.filter(
      ({ field, value }) =>
        field === 'customer' && catalog.customerCities.get(value)?.some((city) => cities.includes(city)),
    ),
    options.filter(({ field }) => field && fields.includes(field)),
  ];
  return selections.find((selection) => selection.length > 0);
}

/**
 * Reads `text` as the answer to the assistant's own question, by name, town, position or "yes". Returns the completed
 * original question, or null when `text` is something else. Throws a `Refusal` while several options remain.
 */
export function completePendingQuestion(text, { prefix, suffix, options }, environment) {
  if (text.length > MAX_REPLY_LENGTH) return null;
  const tokens = tokenizeQuestion(text).filter(({ type }) => type !== 'symbol');
  const listTypes = ({ value }) => getWordTags(value, environment.lang).map(({ type }) => type);
  const isRejection = ({ value }) => NO_PATTERN.test(value);
  const words = tokens.filter(
    (token) =>
      !NEUTRAL_TYPES.has(listTypes(token)[0]) && !NEUTRAL_WORD_PATTERN.test(token.value) && !isRejection(token),
  );
  let selection;
  if (words.length > 0) {
    selection = selectByDescription(options, words, environment) ?? selectByPosition(options, words, environment.lang);
  } else if (tokens.some(isRejection)) {
    throw new Refusal('rephrase');
  } else if (/^(number |option )?one$/.test(tokens.map(({ value }) => value).join(' '))) {
    selection = options.slice(0, 1);
  } else {
    selection = tokens.some((token) => listTypes(token).includes('confirmation') || YES_PATTERN.test(token.value))
      ? options
      : [];
  }
  if (selection.length > 1 && selection.every(({ field }) => field))
    throw new Refusal('ambiguousName', { phrase: text, prefix, suffix, matches: selection });
  return selection.length === 1 ? prefix + selection[0].text + suffix : null;
}
