const selectUiLanguage = (state) => state.settings.uiLang;

/** Keeps the interface in the chosen language, or in the system's when none is chosen. */
export function createLanguageSync({ services, i18n, select, observe }) {
  function applyLanguage() {
    const language = select(selectUiLanguage) ?? services.getSystemLanguage();
    if (language !== i18n.language) i18n.changeLanguage(language);
  }
  return {
    startModule() {
      applyLanguage();
      return [observe(selectUiLanguage, applyLanguage), services.appState.subscribe(applyLanguage)];
    },
  };
}
