import { readFileSync, readdirSync } from 'node:fs';
import { expect, it } from 'vitest';

/** Returns one `path {{placeholder}}…` entry per text below `value`. */
function listEntries(value, path) {
  if (typeof value !== 'string')
    return Object.entries(value).flatMap(([key, child]) => listEntries(child, `${path}.${key}`));
  // A language may write out the count of a singular.
  const placeholders = new Set(value.match(/(?<={{)(?!count\b)\w+/g));
  return [[path, ...[...placeholders].sort()].join(' ')];
}

function readLanguage(workspaceName, language) {
  const directory = new URL(`../../${workspaceName}/src/i18n/${language}/`, import.meta.url);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => listEntries(JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')), fileName))
    .sort();
}

it.each(['mobile', 'web'])('%s has the same keys and placeholders in English and German', (workspaceName) => {
  const englishEntries = readLanguage(workspaceName, 'en');
  expect(englishEntries.length).toBeGreaterThan(100);
  expect(readLanguage(workspaceName, 'de')).toEqual(englishEntries);
});
