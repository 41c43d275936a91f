const DEFAULT_LOCALES = { en: 'en-US', de: 'de-DE' };

const isLocaleOfLanguage = (locale, lang) => locale.toLowerCase().split(/[-_]/)[0] === lang;

/**
 * Returns the best of `availableLocales` for `lang`, or undefined: the phone's own regional variant, then the
 * default one, then any other.
 */
export function selectLocale(lang, availableLocales, deviceLocales) {
  const candidates = availableLocales.filter((locale) => isLocaleOfLanguage(locale, lang));
  return [...deviceLocales, DEFAULT_LOCALES[lang]].find((locale) => candidates.includes(locale)) ?? candidates[0];
}
