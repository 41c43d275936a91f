import { expect, test } from './support/fixtures.js';
import { allowRequestedConsents, getLastAnswer, sendMessage, startDemo } from './support/phone.js';

const QUESTION = 'Revenue by region?';

/** Runs in the page. Presses Close in the frame in which a sheet is added, and resolves afterwards. */
function closeNextSheet() {
  return new Promise((resolve) => {
    new MutationObserver((_mutations, observer) => {
      const button = document.querySelector('[role=dialog] [aria-label=Close]');
      if (!button) return;
      observer.disconnect();
      button.click();
      resolve();
    }).observe(document.body, { childList: true, subtree: true });
  });
}

test('a sheet that is closed before it has opened disappears and can open again', async ({ page }) => {
  await startDemo(page);
  await Promise.all([page.evaluate(closeNextSheet), sendMessage(page, QUESTION)]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sendMessage(page, QUESTION);
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toBeVisible();
});
