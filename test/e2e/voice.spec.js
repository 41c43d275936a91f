import { getButton, getField } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  allowRequestedConsents,
  getLastAnswer,
  installTestClock,
  openTab,
  sendMessage,
  startDemo,
} from './support/phone.js';
import { getRecordRows, openRecords } from './support/records.js';
import {
  getSimulationState,
  isMicrophoneOpen,
  pressHoldButton,
  speakText,
  speakTurn,
  tapMicrophone,
  updateSimulation,
  waitUntilListening,
} from './support/voice.js';

const VISIT = 'Visited Brightmoor Bakery today. They liked the samples. I need to send the price list tomorrow.';

const getUserMessages = (page) => page.getByTestId('user-message');

async function startHandsFree(page) {
  await tapMicrophone(page);
  await allowRequestedConsents(page);
  await waitUntilListening(page);
}

test.beforeEach(async ({ page }) => {
  await installTestClock(page);
  await startDemo(page);
});

test('acceptance 02: a dictated visit is previewed, saved and raises two rings', async ({ page }) => {
  await page.getByRole('radio', { name: 'Visit report' }).click();
  await startHandsFree(page);
  await speakText(page, `${VISIT} Done`);
  await expect(page.getByTestId('draft-card')).toContainText('Brightmoor Bakery');
  await expect(getUserMessages(page)).toHaveText([VISIT]);
  await getButton(page, 'Save').click();
  await openTab(page, 'Dashboard');
  await expect(page.getByTestId(/^(visits|reports|offers)-ring$/)).toContainText(['1/10', '1/10', '0/5']);
  expect(await isMicrophoneOpen(page)).toBe(false);
  await openRecords(page);
  await expect(getRecordRows(page)).toContainText(['Brightmoor Bakery']);
});

test('acceptance 03: loud mode captures speech only while the button is held', async ({ page }) => {
  await page.getByRole('switch', { name: 'Loud mode' }).click();
  await getButton(page, 'Hold to talk').click({ delay: 100 });
  await allowRequestedConsents(page);
  await speakText(page, 'Nobody should hear this');
  expect(await isMicrophoneOpen(page)).toBe(false);
  await expect(getField(page, 'Message')).toBeEmpty();

  await pressHoldButton(page);
  await expect(getButton(page, 'Hold to talk')).toContainText('Listening');
  await speakText(page, 'Revenue by region');
  await expect(page.getByTestId('voice-transcript')).toHaveText('Revenue by region');
  await page.mouse.up();
  await speakText(page, 'nor this');
  await expect(getLastAnswer(page)).toContainText('North');
  await expect(getUserMessages(page)).toHaveText(['Revenue by region']);
});

test('acceptance 04: the first word of the user stops playback, and its echo does not', async ({ page }) => {
  await startHandsFree(page);
  // Runs in the page, so that the words arrive during the first sentence however slow the machine is.
  const pendingStopCounts = page.evaluate(async () => {
    const { getState, hearWord } = window.roadlarkServices.voice.simulation;
    while (getState().captions.length === 0) await new Promise((resolve) => setTimeout(resolve, 10));
    const echoWords = getState().captions[0].split(' ').slice(0, 4);
    return [...echoWords, 'Show', 'revenue', 'by', 'category'].map((word) => {
      hearWord(word);
      return getState().stopCount;
    });
  });
  await speakText(page, 'Revenue by region');
  expect(await pendingStopCounts).toEqual([0, 0, 0, 0, 1, 1, 1, 1]);
  await expect(getUserMessages(page)).toHaveText(['Show revenue by category', 'Revenue by region']);
  await expect(getLastAnswer(page)).toContainText('Coffee');
});

test('one tap covers a question, a follow-up, a report, a correction and saving', async ({ page }) => {
  test.slow();
  await updateSimulation(page, { hasEcho: true });
  await startHandsFree(page);
  expect(await speakTurn(page, 'Revenue last year')).toContain('euros');
  expect(await speakTurn(page, 'What about the North')).toContain('North');
  await speakTurn(page, 'New report');
  expect(await speakTurn(page, `${VISIT} Done`)).toMatch(/Brightmoor Bakery.*price list/);
  expect(await speakTurn(page, 'Change the customer to Tarnwick Garage')).toContain('Tarnwick Garage');
  expect(await speakTurn(page, 'Save')).toMatch(/saved/i);
  expect((await getSimulationState(page)).stopCount).toBe(0);
  await openRecords(page);
  await expect(getRecordRows(page)).toHaveText([/Tarnwick Garage/]);
});

test('a dictation survives a phone call and a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Visit report' }).click();
  await startHandsFree(page);
  await speakText(page, 'Visited Brightmoor Bakery');
  await page.evaluate(() => window.roadlarkServices.voice.simulation.endRun('interrupted'));
  await getButton(page, 'Resume').click();
  await waitUntilListening(page);
  await speakText(page, 'this morning');
  await page.waitForFunction(() => localStorage.getItem('persist:conversation').includes('morning'));
  await page.reload();
  await expect(getField(page, 'Message')).toHaveValue('Visited Brightmoor Bakery this morning');
});

test('a denied microphone is greyed and explained, and text still works', async ({ page }) => {
  await updateSimulation(page, { isDenied: true });
  await tapMicrophone(page);
  await allowRequestedConsents(page);
  await expect(page.getByRole('button', { name: /^Voice is unavailable/ })).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await sendMessage(page, 'Revenue by region?');
  await expect(getLastAnswer(page)).toContainText('North');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a report is dictated and saved by voice', async ({ page }) => {
    await updateSimulation(page, { hasEcho: true });
    await startHandsFree(page);
    await speakTurn(page, 'Neuer Bericht');
    expect(await speakTurn(page, 'Heute bei der Bäckerei Hellmoor gewesen. Die Muster kamen gut an. Fertig')).toContain(
      'Bäckerei Hellmoor',
    );
    expect(await speakTurn(page, 'Speichern')).toMatch(/gespeichert/i);
    await expect(page.getByTestId('draft-card')).toHaveCount(0);
  });
});
