import { getCatalogNameIndex, matchName } from '../../language/names/index.js';
import { INFLECTION_SIMILARITY } from '../../language/names/nameIndex.js';
import { readPeriod } from '../../language/periods/index.js';
import { getWordTags } from '../vocabulary/lexicon.js';

const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 40;
const LINKING_ELEMENTS = ['', 's', 'n', 'en', 'es'];
const MODIFIER_TYPES = new Set(
  'measure hint dimension rank total average change versus percent new loss unsupported'.split(' '),
);
const NON_HEAD_TYPES = ['confirmation', 'preposition', 'reference', 'we', 'smallTalk', 'correction', 'situation'];
const MODIFIER_FIELDS = ['category', 'segment', 'region', 'country', 'city', 'product'];

function isModifier(word, { catalog, lang, today }) {
  if (getWordTags(word, lang).some(({ type }) => MODIFIER_TYPES.has(type))) return true;
  if (readPeriod([{ type: 'word', value: word }], 0, { lang, today })) return true;
  return MODIFIER_FIELDS.some((field) =>
    matchName(getCatalogNameIndex(catalog, field), word).some(
      ({ similarity, isComplete }) => similarity >= INFLECTION_SIMILARITY && (isComplete || word.length > 5),
    ),
  );
}

/** Splits a German compound such as "Getränkeumsatz" into known words. Returns null when a part is unknown. */
export function splitCompound(word, environment, remainingDepth = 2) {
  if (word.length > MAX_COMPOUND_LENGTH || remainingDepth === 0) return null;
  for (let index = MIN_PART_LENGTH; index < word.length - MIN_PART_LENGTH; index += 1) {
    const [prefix, head] = [word.slice(0, index), word.slice(index)];
    if (getWordTags(head, environment.lang).every(({ type }) => NON_HEAD_TYPES.includes(type))) continue;
    const modifier = LINKING_ELEMENTS.filter((element) => prefix.endsWith(element))
      .map((element) => prefix.slice(0, prefix.length - element.length))
      .find((stem) => stem.length >= MIN_PART_LENGTH && isModifier(stem, environment));
    const modifiers = modifier ? [modifier] : splitCompound(prefix, environment, remainingDepth - 1);
    // A "Möbelstück" is a product, not a unit count.
    if (modifiers) return [...modifiers, head.replace(/^stueck(?=(en?)?$)/, 'produkt')];
  }
  return null;
}
