import { createTestWorkspace } from '../support/accounts.js';
import { SKILLED_TURNS } from '../support/roleplayScripts.js';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { allowRequestedConsents, connectPhone, openTab, sendMessage, startDemo } from './support/phone.js';
import {
  getSpokenSentences,
  isMicrophoneOpen,
  pressHoldButton,
  speakText,
  tapMicrophone,
  updateSimulation,
} from './support/voice.js';
import { DESKTOP_VIEWPORT, expectAccessiblePage, openWebPage } from './support/web.js';

async function startRoleplay(page, buttonName) {
  await openTab(page, 'Coaching');
  await getButton(page, 'Roleplay').click();
  await getButton(page, buttonName).click();
  await allowRequestedConsents(page);
}

async function startLiveCoaching(page) {
  await openTab(page, 'Coaching');
  await getButton(page, 'Live coaching').click();
  await expect(page.getByText('Not for calls on this phone')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
  await page.getByRole('checkbox', { name: /I have told the other party/ }).click();
  await getButton(page, 'Start').click();
  await expect(page.getByRole('dialog').getByText('Needed now')).toHaveCount(2);
  expect(await isMicrophoneOpen(page)).toBe(false);
  await allowRequestedConsents(page);
  await expect.poll(() => isMicrophoneOpen(page)).toBe(true);
}

test.describe('phone', () => {
  test.beforeEach(async ({ page }) => {
    await startDemo(page);
    await updateSimulation(page, { isMuted: true });
  });

  test('acceptance 10: withdrawing the audio consent stops a roleplay, and the next tap asks again', async ({
    page,
  }) => {
    await startRoleplay(page, 'Start talking');
    await expect.poll(() => isMicrophoneOpen(page)).toBe(true);
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Audio and transcript' }).click();
    await expect.poll(() => isMicrophoneOpen(page)).toBe(false);

    await openTab(page, 'Coaching');
    await expect(page.getByText('The roleplay has stopped')).toBeVisible();
    await speakText(page, 'Can you hear me?');
    await tapMicrophone(page);
    await expect(page.getByRole('dialog').getByText('Needed now')).toBeInViewport();
    expect(await isMicrophoneOpen(page)).toBe(false);
    await expect(page.getByTestId('user-message')).toHaveCount(0);
  });

  test('a typed roleplay ends with a score, three tips and a trend that survives a restart', async ({ page }) => {
    await startRoleplay(page, 'Type');
    await sendMessage(page, 'We are the market leader.');
    await getButton(page, 'Finish').click();
    await expect(page.getByText('Goal not reached yet')).toBeVisible();
    await getButton(page, 'Practise again').click();
    await getButton(page, 'Type').click();
    for (const [index, text] of SKILLED_TURNS.en.entries()) {
      await sendMessage(page, text);
      await expect(page.getByTestId('customer-message')).toHaveCount(index + 2);
    }
    await expectAccessiblePage(page);
    await getButton(page, 'Finish').click();
    await expect(page.getByText('Goal reached')).toBeVisible();
    await expect(page.getByTestId('roleplay-tip')).toHaveCount(3);
    await expectAccessiblePage(page);

    await page.reload();
    await openTab(page, 'Coaching');
    await expect(page.getByTestId('score-trend')).toContainText(/Up \d+ points/);
    await page.getByTestId('coaching-session').last().click();
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();
    await expect(page.getByTestId('coaching-session')).toHaveCount(1);
  });

  test('a connected learner interrupts the customer by speaking and hears the reply', async ({ page, backend }) => {
    await connectPhone(page, backend, (await createTestWorkspace(backend)).admin);
    // The page itself waits for the first sentence, so a slow test runner cannot miss the opening line.
    const interruption = page.evaluate(async (text) => {
      const { simulation } = window.roadlarkServices.voice;
      while (simulation.getState().captions.length === 0) await new Promise((resolve) => setTimeout(resolve, 20));
      await simulation.speakText(text);
    }, SKILLED_TURNS.en[0]);
    await startRoleplay(page, 'Start talking');
    await interruption;
    await expect.poll(async () => (await getSpokenSentences(page)).at(-1)).toContain('one delivery in five');
    expect(await getSpokenSentences(page)).not.toContain('What is this about?');
  });

  test('a roleplay in loud mode listens while the button is held', async ({ page }) => {
    await startRoleplay(page, 'Type');
    await page.getByRole('switch', { name: 'Loud mode' }).click();
    await pressHoldButton(page);
    await expect.poll(() => isMicrophoneOpen(page)).toBe(true);
    await speakText(page, SKILLED_TURNS.en[0]);
    await page.mouse.up();
    await expect(page.getByTestId('customer-message').last()).toContainText('one delivery in five');
  });

  test('live coaching shows one written hint and saves a summary whose task can be added', async ({ page }) => {
    await startLiveCoaching(page);
    await speakText(page, 'That is too expensive for us.');
    await expect(page.getByTestId('current-hint')).toContainText('Ask what they are comparing the price with.');
    await expectAccessiblePage(page);
    await speakText(page, "I'll send you the revised quote tomorrow.");
    await getButton(page, 'Stop').click();

    await expect(page.getByTestId('call-summary')).toHaveText(/^Objections: price\. Next steps: .*revised quote/);
    expect(await isMicrophoneOpen(page)).toBe(false);
    expect(await getSpokenSentences(page)).toEqual([]);
    await page.getByRole('checkbox', { name: /revised quote/ }).click();
    await getButton(page, 'Back').click();
    await openTab(page, 'Tasks');
    await expect(page.getByRole('checkbox', { name: /revised quote/ })).toBeVisible();
  });

  test('the consent sheet for live coaching begins with the category that is still missing', async ({ page }) => {
    await startRoleplay(page, 'Type');
    await getButton(page, 'Leave roleplay').click();
    await getButton(page, 'Live coaching').click();
    await page.getByRole('checkbox', { name: /I have told the other party/ }).click();
    await getButton(page, 'Start').click();
    await expect(page.getByRole('button', { name: /^Allow:/ }).first()).toHaveAccessibleName('Allow: Call audio');
  });

  test('live coaching warns when the microphone delivers only silence, and writes no summary', async ({ page }) => {
    await startLiveCoaching(page);
    await expect(page.getByText('Nothing has been heard for 10 seconds')).toBeVisible({ timeout: 20_000 });
    await expect(page.getByTestId('current-hint')).toHaveCount(0);
    await getButton(page, 'Back').click();
    await expect(page.getByText('Nothing was heard, so there is no summary.')).toBeInViewport();
    await expect(page.getByText('Start your first roleplay')).toBeVisible();
  });
});

test('the web workspace explains how to set up the model servers', async ({ page, backend }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openWebPage(page, backend, (await createTestWorkspace(backend)).admin, '/models');
  await expect(page.getByText('Not set up')).toHaveCount(2);
  await expect(page.getByText('LLM_BASE_URL')).toBeVisible();
  await expectAccessiblePage(page);
});
