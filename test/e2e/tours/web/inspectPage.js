import { expect } from '@playwright/test';

/** Like `inspectScreen`, once the web page has no loading placeholder. */
export async function inspectPage(
  { page, t, inspectScreen },
  name,
  readyLocator = page.getByRole('heading', { level: 1 }),
) {
  await expect(readyLocator.last()).toBeVisible();
  await expect(page.getByRole('status', { name: t('states.loading') })).toHaveCount(0);
  await inspectScreen(name, readyLocator);
}
