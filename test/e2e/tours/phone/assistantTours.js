import { expect } from '@playwright/test';
import { allowRequestedConsents, getLastAnswer, sendMessage } from '../../support/phone.js';
import {
  pressHoldButton,
  speakText,
  tapMicrophone,
  updateSimulation,
  waitUntilListening,
} from '../../support/voice.js';
import { startConnected } from './startConnected.js';

export async function tourAnswers(driver, company) {
  const { page, t, texts, getText, pressButton, pressRow, goBack, inspectScreen, inspectSheet } = driver;
  await startConnected(driver, company);
  await inspectScreen('welcome', getText('assistant:question.title'));
  await pressButton('assistant:history.title');
  await inspectScreen('no conversations', getText('assistant:history.emptyTitle'));
  await goBack();
  await sendMessage(page, texts.summaryRequest);
  await inspectSheet('consent');
  await allowRequestedConsents(page);
  await inspectScreen('summary answer', getText('contacts:summary.lastOrder'));
  for (const [answerType, question] of Object.entries(texts.questions)) {
    await pressButton('assistant:newConversation');
    await expect(getLastAnswer(page)).toBeHidden();
    await sendMessage(page, question);
    await inspectScreen(`${answerType} answer`, getLastAnswer(page));
  }
  await pressButton('assistant:history.title');
  await inspectScreen('conversations', page.getByRole('button', { name: t('delete') }));
  await pressRow(t('delete'));
  await inspectSheet('conversation deletion');
}

export async function tourVoice(driver, company) {
  const { page, t, texts, getControl, getText, pressButton, openTab, inspectScreen } = driver;
  await startConnected(driver, company);
  await tapMicrophone(page);
  await allowRequestedConsents(page);
  await waitUntilListening(page);
  await inspectScreen('listening', page.getByTestId('voice-status'));
  await page.evaluate(() => window.roadlarkServices.voice.simulation.endRun('interrupted'));
  await inspectScreen('voice interrupted', getText('voice:ended.interrupted'));
  await pressButton('voice:dismiss');

  await getControl('switch', 'voice:settings.loudMode').click();
  await inspectScreen('loud mode', getControl('button', 'voice:hold.label'));
  await pressHoldButton(page);
  await expect(getControl('button', 'voice:hold.label')).toContainText(t('voice:status.listening'));
  await speakText(page, texts.questions.figure);
  await inspectScreen('button held', page.getByTestId('voice-transcript'));
  await page.mouse.up();
  await inspectScreen('spoken answer', getLastAnswer(page));

  await page.reload();
  await getControl('switch', 'voice:settings.loudMode').click();
  await updateSimulation(page, { isDenied: true });
  await tapMicrophone(page);
  await inspectScreen('microphone denied', getControl('button', 'openSettings'));
  await openTab('Settings');
  await inspectScreen('settings', getText('privacy:version'));
}
