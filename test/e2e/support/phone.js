import { expect } from '@playwright/test';
import { createPairingCode } from '../../../backend/src/services/pairingService.js';

/**
 * Starts the phone's clock on a Wednesday morning, so that no test depends on the date or meets the end of a day or a
 * week. A test that connects to a backend keeps the system clock, which the backend uses too.
 */
export const installTestClock = (page) => page.clock.install({ time: '2027-03-17T09:50:00+01:00' });

// Each function matches the English and the German label, so it works in either interface language.

export async function startDemo(page) {
  await page.goto('/');
  await page.getByRole('button', { name: /^(Try demo|Demo ausprobieren)$/ }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const getLastAnswer = (page) => page.getByTestId('assistant-message').first();

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: /^(Message|Nachricht)$/ }).fill(text);
  await page.getByRole('button', { name: /^(Send|Senden)$/ }).click();
}

/** Allows the categories that the open consent sheet asks for. */
export async function allowRequestedConsents(page) {
  const sheet = page.getByRole('dialog');
  const requestBadges = sheet.getByText(/^(Needed now|Jetzt nötig)$/);
  await expect(requestBadges.first()).toBeInViewport();
  for (let remainingCount = await requestBadges.count(); remainingCount > 0; remainingCount -= 1) {
    await sheet
      .getByRole('button', { name: /^(Allow|Erlauben):/, disabled: false })
      .first()
      .click();
  }
  await expect(sheet).toBeHidden();
}

export async function submitPairingLink(page, url) {
  await page.getByRole('textbox', { name: /link/i }).fill(url);
  await page.getByRole('button', { name: /^(Connect with link|Mit Link verbinden)$/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Connect|Verbinden)$/ })
    .click();
}

/** Connects a phone that shows its tabs as `member`, and ends on the Settings tab. */
export async function connectPhone(page, backend, member) {
  const { url } = await createPairingCode(backend.dependencies, member);
  await openTab(page, /Settings|Optionen/);
  await page.getByRole('button', { name: /^(Connect company|Firma verbinden)$/ }).click();
  await submitPairingLink(page, url);
  await expect(page.getByTestId('connection-status')).toHaveText(/^(Connected|Verbunden)$/);
}
