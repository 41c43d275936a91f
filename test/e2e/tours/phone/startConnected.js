import { expect } from '@playwright/test';
import { createPairingCode } from '../../../../backend/src/services/pairingService.js';
import { submitPairingLink } from '../../support/phone.js';

/** Connects a new phone as the workspace's admin, from the onboarding screen, and ends on the Assistant tab. */
export async function startConnected({ page, t, pressButton }, { backend, workspace }) {
  const { url } = await createPairingCode(backend.dependencies, workspace.admin);
  await page.goto('/');
  await pressButton('connectCompany');
  await submitPairingLink(page, url);
  await expect(page.getByTestId('connection-status')).toHaveText(t('assistant:status.online'));
}
