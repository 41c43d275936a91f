import { startTranscriptionServer } from '../fakes/transcriptionServer.js';
import { createTestWorkspace } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { allowRequestedConsents, connectPhone, openTab, startDemo } from './support/phone.js';
import { pressHoldButton, tapMicrophone, updateSimulation } from './support/voice.js';

const VISIT = 'I was at Brightmoor Bakery today. They liked the samples.';
const BUFFER_BYTES = 4096;

const test = baseTest.extend({
  async transcription({ phoneOrigin }, use) {
    const server = await startTranscriptionServer();
    const env = { TRANSCRIPTION_BASE_URL: server.baseUrl, TRANSCRIPTION_MODEL: 'whisper' };
    const backend = await startTestBackend({ allowedOrigins: [phoneOrigin], env });
    await use({ server, backend });
    await backend.stop().finally(server.close);
  },
});

/** Runs in the page. Replaces the microphone by a tone and counts the recorded buffers in `window.bufferCount`. */
function installToneMicrophone() {
  const { createScriptProcessor } = AudioContext.prototype;
  window.bufferCount = 0;
  AudioContext.prototype.createScriptProcessor = function createCountingProcessor(...args) {
    const processor = createScriptProcessor.apply(this, args);
    processor.addEventListener('audioprocess', () => (window.bufferCount += 1));
    return processor;
  };
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency: 200 });
    oscillator.start();
    return oscillator.connect(context.createMediaStreamDestination()).stream;
  };
}

async function recordBuffers(page, count) {
  const expectedCount = (await page.evaluate(() => window.bufferCount)) + count;
  await page.waitForFunction((minimum) => window.bufferCount >= minimum, expectedCount);
  return expectedCount;
}

test('a recording survives a dropped connection and a restart', async ({
  page,
  transcription: { server, backend },
}) => {
  await page.addInitScript(installToneMicrophone);
  await startDemo(page);
  await connectPhone(page, backend, (await createTestWorkspace(backend)).admin);
  await updateSimulation(page, { isLanguageMissing: true, isMuted: true });
  await openTab(page, 'Assistant');
  await page.getByRole('radio', { name: 'Visit report' }).click();
  await tapMicrophone(page);
  await allowRequestedConsents(page);

  await pressHoldButton(page);
  await recordBuffers(page, 5);
  await page.evaluate(() => window.roadlarkServices.network.simulation.updateState({ isOffline: true }));
  await expect(page.getByText('Will answer when online')).toBeVisible();
  const bufferCount = await recordBuffers(page, 5);
  await recordBuffers(page, 5);
  await page.mouse.up();
  await expect(page.getByTestId('user-message')).toHaveText('Voice recording');

  server.enqueueReplies(VISIT);
  await page.reload();
  await expect(page.getByTestId('user-message')).toHaveText(VISIT);
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toHaveCount(1);
  expect(server.requests).toHaveLength(1);
  expect(server.requests[0].wav.length).toBeGreaterThan(bufferCount * BUFFER_BYTES);
});
