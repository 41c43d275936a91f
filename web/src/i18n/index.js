import { LANGUAGES } from '@roadlark/protocol';
import 'dayjs/locale/de';
import 'dayjs/locale/en-gb';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

const STORAGE_KEY = 'roadlark.language';

/** Each `<language>/<namespace>.json` file is one namespace. */
function loadResources() {
  const resources = Object.fromEntries(LANGUAGES.map((language) => [language, {}]));
  for (const [path, messages] of Object.entries(import.meta.glob('./*/*.json', { eager: true, import: 'default' }))) {
    const [, language, namespace] = path.replace('.json', '').split('/');
    resources[language][namespace] = messages;
  }
  return resources;
}

function detectLanguage() {
  const candidates = [localStorage.getItem(STORAGE_KEY), ...navigator.languages.map((tag) => tag.split('-')[0])];
  return candidates.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

export function selectLanguage(language) {
  localStorage.setItem(STORAGE_KEY, language);
  return i18next.changeLanguage(language);
}

i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
i18next.use(initReactI18next).init({
  resources: loadResources(),
  lng: detectLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  interpolation: { escapeValue: false },
});
