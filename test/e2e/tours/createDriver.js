import { expect } from '@playwright/test';
import { loadTranslations } from '../support/translations.js';
import { TOUR_TEXTS } from './tourTexts.js';

/**
 * Operates `page` by translation key, so that a tour runs in either language. A tour calls
 * `inspectScreen(name, readyLocator)` on each screen, which calls `onScreen(name, driver)` once the locator is visible.
 */
export function createDriver(page, { app, lang, onScreen }) {
  const { t, rawKeyPattern } = loadTranslations(app, lang);
  const getControl = (role, key, values) => page.getByRole(role, { name: t(key, values), exact: true });
  const driver = {
    page,
    lang,
    t,
    rawKeyPattern,
    texts: TOUR_TEXTS[lang],
    getControl,
    getText: (key, values) => page.getByText(t(key, values)),
    pressButton: (key, values) => getControl('button', key, values).last().click(),
    pressRow: (name) => page.getByRole('button', { name }).first().click(),
    fillField: (key, value) => getControl('textbox', key).fill(value),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    async answerSheet(key, values) {
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t(key, values), exact: true })
        .click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    closeSheet: () => driver.answerSheet('close'),
    openTab: (name) => getControl('tab', `tabs.${name}`).click(),
    async goBack() {
      const backButton = await getControl('button', 'back').elementHandle();
      await backButton.click();
      await backButton.waitForElementState('hidden');
    },
    async inspectScreen(name, readyLocator) {
      await expect(readyLocator.last()).toBeVisible();
      await onScreen(name, driver);
    },
    async inspectSheet(name) {
      await expect(page.getByRole('dialog')).toBeInViewport();
      await (await getControl('button', 'close').elementHandle()).waitForElementState('stable');
      await onScreen(name, driver);
    },
  };
  return driver;
}
