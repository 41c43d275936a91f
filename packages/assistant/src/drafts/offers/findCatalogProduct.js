import { getCatalogNameIndex, matchName } from '../../language/names/index.js';

/** Returns the one catalog product that `description` names, or null. */
export function findCatalogProduct(description, catalog) {
  const matches = matchName(getCatalogNameIndex(catalog, 'product'), description, { isSpoken: true });
  return matches.length === 1 && matches[0].similarity > 0.9 ? matches[0].value : null;
}
