import { LANGUAGES } from '@roadlark/protocol';

/** Returns the first supported language in the system's preference list, else English. */
export function getSystemLanguage(Localization) {
  return Localization.getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';
}
