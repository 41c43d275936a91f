import { expect } from '@playwright/test';
import { SKILLED_TURNS } from '../../../support/roleplayScripts.js';
import { allowRequestedConsents, sendMessage } from '../../support/phone.js';
import { isMicrophoneOpen, speakText } from '../../support/voice.js';
import { startConnected } from './startConnected.js';

async function sendRoleplayTurns({ page, lang }, turnCount) {
  for (const [index, text] of SKILLED_TURNS[lang].slice(0, turnCount).entries()) {
    await sendMessage(page, text);
    await expect(page.getByTestId('customer-message')).toHaveCount(index + 2);
  }
}

export async function tourCoaching(driver, company) {
  const { page, t, texts, getText, pressButton, pressRow, openTab, goBack, inspectScreen } = driver;
  await startConnected(driver, company);
  await openTab('Coaching');
  await inspectScreen('no sessions', getText('coaching:history.emptyTitle'));
  await pressButton('coaching:roleplay.title');
  await inspectScreen('roleplay setup', getText('coaching:setup.goal'));
  await pressButton('coaching:setup.startText');
  await allowRequestedConsents(page);
  await sendRoleplayTurns(driver, 1);
  await pressButton('coaching:roleplay.end');
  await pressButton('coaching:result.repeat');
  await pressButton('coaching:setup.startText');
  await sendRoleplayTurns(driver, 3);
  await inspectScreen('roleplay', page.getByTestId('customer-message'));
  await pressButton('coaching:roleplay.end');
  await inspectScreen('roleplay result', page.getByTestId('roleplay-tip'));
  await goBack();

  await pressButton('coaching:live.title');
  await page.getByRole('checkbox').click();
  await inspectScreen('live setup', getText('coaching:live.notice'));
  await pressButton('coaching:live.start');
  await allowRequestedConsents(page);
  await expect.poll(() => isMicrophoneOpen(page)).toBe(true);
  await inspectScreen('live session', getText('coaching:live.waitingTitle'));
  await speakText(page, texts.objection);
  await inspectScreen('live hint', page.getByTestId('current-hint'));
  await speakText(page, texts.promise);
  await pressButton('coaching:live.stop');
  await page.getByRole('checkbox').click();
  await goBack();
  await inspectScreen('coaching', page.getByTestId('coaching-session').nth(2));
  await openTab('Tasks');
  await page.getByTestId('upcoming-task').click();
  await inspectScreen('task form', getText('tasks:source.coaching'));
  await pressRow(t('tasks:source.coaching'));
  await inspectScreen('call summary', page.getByTestId('call-summary'));
}
