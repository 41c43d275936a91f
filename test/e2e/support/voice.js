import { expect } from '@playwright/test';

export const getSimulationState = (page) => page.evaluate(() => window.roadlarkServices.voice.simulation.getState());

export const updateSimulation = (page, fields) =>
  page.evaluate((changes) => window.roadlarkServices.voice.simulation.updateState(changes), fields);

export const getSpokenSentences = async (page) => (await getSimulationState(page)).captions;

export const isMicrophoneOpen = async (page) => (await getSimulationState(page)).isOpen;

/** Speaks `text` word by word. The speaker is muted, so that playback takes the same time on every machine. */
export async function speakText(page, text) {
  await updateSimulation(page, { isMuted: true });
  await page.evaluate((words) => window.roadlarkServices.voice.simulation.speakText(words), text);
}

export async function waitUntilListening(page) {
  await expect(page.getByTestId('voice-status')).toHaveText(/^(Listening|Ich höre zu)$/, { timeout: 40_000 });
  await expect.poll(() => isMicrophoneOpen(page)).toBe(true);
}

/** Speaks one hands-free turn, waits until its answer has been read out, and returns the spoken text. */
export async function speakTurn(page, text) {
  await waitUntilListening(page);
  await updateSimulation(page, { captions: [] });
  await speakText(page, text);
  await expect.poll(() => getSpokenSentences(page)).not.toEqual([]);
  await waitUntilListening(page);
  return (await getSpokenSentences(page)).join(' ');
}

export const tapMicrophone = (page) =>
  page.getByRole('button', { name: /^(Talk to the assistant|Mit dem Assistenten sprechen)$/ }).click();

/** Presses the hold-to-talk button; `page.mouse.up()` releases it. */
export async function pressHoldButton(page) {
  await page.getByRole('button', { name: /^(Hold to talk|Halten und sprechen)$/ }).hover();
  await page.mouse.down();
}
