import { createNameIndex } from './nameIndex.js';
import { listTranslations } from './translations.js';

const indexesByCatalog = new WeakMap();

function createFieldIndex({ values, synonyms }, field) {
  const knownValues = new Set(values[field]);
  const synonymItems = synonyms
    .filter((synonym) => synonym.field === field && knownValues.has(synonym.value))
    .map(({ term, value }) => ({ name: term, value }));
  const translatedItems = values[field].flatMap((value) =>
    listTranslations(field, value).map((name) => ({ name, value })),
  );
  return createNameIndex([...values[field], ...synonymItems, ...translatedItems]);
}

/** Returns the index of `catalog.values[field]` with their synonyms and translations, built once per catalog object. */
export function getCatalogNameIndex(catalog, field) {
  if (!indexesByCatalog.has(catalog)) indexesByCatalog.set(catalog, {});
  const indexesByField = indexesByCatalog.get(catalog);
  indexesByField[field] ??= createFieldIndex(catalog, field);
  return indexesByField[field];
}
