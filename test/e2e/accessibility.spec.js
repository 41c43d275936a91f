import { expect } from './support/fixtures.js';
import { EMPTY_AUDIT, auditPage } from './support/pageAudit.js';
import { loadTranslations } from './support/translations.js';
import { createDriver } from './tours/createDriver.js';
import { test } from './tours/tourFixtures.js';
import { TOURS_BY_APP } from './tours/tours.js';

// Texts are longest and contrast is lowest in the first variant, so every tour runs in it. The two tours of the second
// one cover buttons, bubbles, chips, badges, switches and tabs with dark text on a light colour.
const VARIANTS = [
  { brandColor: '#0A1633', lang: 'de', width: 360 },
  { brandColor: '#FFF9D6', lang: 'en', width: 430, tourNames: ['voice', 'coaching'] },
];

/** Runs in the page. Only the preview of an uploaded file, a labelled region, may scroll horizontally. */
const listOverflowingTables = () =>
  [...document.querySelectorAll('table:not([role=region] table)')]
    .filter((table) => table.getBoundingClientRect().right > window.innerWidth)
    .map((table) => table.rows[0].textContent);

async function expectEmptyAudit(screenName, { page, rawKeyPattern }) {
  expect.soft(await auditPage(page, rawKeyPattern), screenName).toEqual(EMPTY_AUDIT);
  expect.soft(await page.evaluate(listOverflowingTables), screenName).toEqual([]);
}

test.slow();

test('the audit finds an unlabelled button, a raw key and overflowing text', async ({ page }) => {
  await page.setContent(`<html lang="de"><title>Audit</title><button></button><p>form.save</p>
    <p style="width: 40px; overflow: hidden">Besuchsbericht</p></html>`);
  expect(await auditPage(page, loadTranslations('mobile', 'de').rawKeyPattern)).toEqual({
    violations: [{ id: 'button-name', elements: ['<button></button>'] }],
    rawKeys: ['form.save'],
    overflowingTexts: ['Besuchsbericht'],
  });
});

for (const { brandColor, lang, width, tourNames } of VARIANTS) {
  test.describe(`with the colour ${brandColor}, language ${lang} and width ${width}`, () => {
    test.use({ brandColor, locale: { de: 'de-DE', en: 'en-GB' }[lang], viewport: { width, height: 760 } });

    for (const [app, tours] of Object.entries(TOURS_BY_APP)) {
      for (const tourName of Object.keys(tours).filter((name) => tourNames?.includes(name) ?? true)) {
        test(`the ${app} ${tourName} tour passes the audit`, ({ page, company }) =>
          tours[tourName](createDriver(page, { app, lang, onScreen: expectEmptyAudit }), company));
      }
    }
  });
}
