import { createNameIndex } from './nameIndex.js';
import { listTranslations } from './translations.js';

/** Digits that stand for a word, as in "Tools4Trade". */
const DIGIT_WORDS = { 2: 'to', 4: 'for' };

const indexesByCatalog = new WeakMap();

function createFieldIndex({ values, synonyms }, field) {
  const knownValues = new Set(values[field]);
  const synonymItems = synonyms
    .filter((synonym) => synonym.field === field && knownValues.has(synonym.value))
    .map(({ term, value }) => ({ name: term, value }));
  const translatedItems = values[field].flatMap((value) =>
    listTranslations(field, value).map((name) => ({ name, value })),
  );
  const spelledItems = values[field]
    .map((value) => ({
      name: value.replace(/([a-z])([24])(?=[A-Z])/g, (_, letter, digit) => `${letter} ${DIGIT_WORDS[digit]} `),
      value,
    }))
    .filter(({ name, value }) => name !== value);
  return createNameIndex([...values[field], ...synonymItems, ...translatedItems, ...spelledItems]);
}

/** Returns the index of `catalog.values[field]` with their synonyms and translations, built once per catalog object. */
export function getCatalogNameIndex(catalog, field) {
  if (!indexesByCatalog.has(catalog)) indexesByCatalog.set(catalog, {});
  const indexesByField = indexesByCatalog.get(catalog);
  indexesByField[field] ??= createFieldIndex(catalog, field);
  return indexesByField[field];
}
