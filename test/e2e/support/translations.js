import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';

const listKeyPaths = (messages) =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? key.replace(/_(zero|one|other)$/, '')
      : listKeyPaths(value).map((path) => `${key}.${path}`),
  );

/**
 * Reads the translations of `app` ('mobile' or 'web'). `rawKeyPattern` matches what i18next renders for a missing key
 * or value: a path that starts with a known key group, or a placeholder.
 */
export function loadTranslations(app, lang) {
  const directory = new URL(`../../../${app}/src/i18n/${lang}/`, import.meta.url);
  const namespaces = Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [basename(fileName, '.json'), JSON.parse(readFileSync(new URL(fileName, directory)))]),
  );
  const i18n = createInstance();
  i18n.init({
    resources: { [lang]: namespaces },
    lng: lang,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const keyPaths = Object.values(namespaces).flatMap(listKeyPaths);
  const groupNames = new Set(keyPaths.filter((path) => path.includes('.')).map((path) => path.split('.')[0]));
  const rawKeyPattern = new RegExp(
    `^(?:(?:${[...groupNames].join('|')})\\.(?!csv$)[\\w.]+|[a-z]+(?:[A-Z][a-z]+)+)$|\\{\\{`,
  );
  return { t: i18n.t, rawKeyPattern };
}
