import { createInstance } from 'i18next';
import de from './de';
import en from './en';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: { en, de },
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
