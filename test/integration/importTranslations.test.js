import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@roadlark/protocol';
import { expect, it } from 'vitest';
import { IMPORT_ERROR_CAUSES } from '../../backend/src/services/imports/importErrors.js';

it.each(LANGUAGES)('translates every cause of a refused import into %s', (lang) => {
  const { causes } = JSON.parse(readFileSync(new URL(`../../web/src/i18n/${lang}/import.json`, import.meta.url)));
  expect(Object.keys(causes).sort()).toEqual(IMPORT_ERROR_CAUSES.toSorted());
});
