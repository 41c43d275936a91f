import { CATEGORY_NAMES, SEGMENT_NAMES } from './commonValueNames.js';
import { CITY_NAMES, COUNTRY_NAMES, REGION_NAMES } from './geographicNames.js';
import { splitName } from './nameWords.js';

const TABLES_BY_FIELD = {
  country: [COUNTRY_NAMES],
  region: [REGION_NAMES, COUNTRY_NAMES],
  city: [CITY_NAMES],
  category: [CATEGORY_NAMES],
  segment: [SEGMENT_NAMES],
};

const groupsByField = {};
const toLookupKey = (name) => splitName(name).join('');

/** A table has one group of equivalent names per line. A name in parentheses identifies a value and is never spoken. */
function parseTables(tables) {
  const groupsByKey = new Map();
  for (const line of tables.flatMap((table) => table.trim().split('\n'))) {
    const names = line.split(',').map((name) => name.trim());
    const spokenNames = names.filter((name) => !name.startsWith('('));
    for (const key of names.map(toLookupKey)) groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), ...spokenNames]);
  }
  return groupsByKey;
}

/** Returns the English and German names of `value`, a value of the dimension `field`. */
export function listTranslations(field, value) {
  if (!TABLES_BY_FIELD[field]) return [];
  groupsByField[field] ??= parseTables(TABLES_BY_FIELD[field]);
  return groupsByField[field].get(toLookupKey(value)) ?? [];
}
