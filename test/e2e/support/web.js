import { CSRF_HEADER } from '@roadlark/protocol';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createTestWorkspace, ensureTestPassword } from '../../support/accounts.js';
import { test as baseTest, expect } from './fixtures.js';
import { findSeriousViolations } from './pageAudit.js';

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

/** Signs `member` in and opens `path` of the web workspace. */
export async function openWebPage(page, backend, member, path = '/') {
  const data = { email: member.email, password: await ensureTestPassword(backend, member) };
  await expect(
    await page.request.post(`${backend.origin}/api/v1/web/session`, { data, headers: { [CSRF_HEADER]: '1' } }),
  ).toBeOK();
  await page.goto(`${backend.origin}${path}`);
}

/** Decodes the QR code from a screenshot of `locator`. */
export async function decodeQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export async function expectAccessiblePage(page) {
  expect(await findSeriousViolations(page)).toEqual([]);
}

/** Runs in a desktop window and gives each test a `workspace` of its own. */
export const test = baseTest.extend({
  viewport: DESKTOP_VIEWPORT,
  workspace: async ({ backend }, use) => use(await createTestWorkspace(backend)),
});

export { expect };
