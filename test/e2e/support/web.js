import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { CSRF_HEADER } from '@roadlark/protocol';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createTestWorkspace, ensureTestPassword } from '../../support/accounts.js';
import { startTestBackend } from '../../support/backend.js';

export const DESKTOP_OPTIONS = { viewport: { width: 1360, height: 860 }, isMobile: false, hasTouch: false };

export async function buildWebWorkspace(outputDirectory) {
  const args = ['run', 'build', '--workspace', 'web', '--', '--outDir', outputDirectory, '--emptyOutDir'];
  await promisify(execFile)('npm', args, { cwd: new URL('../../..', import.meta.url) });
}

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
  // Contrast is measured wrongly while a dialog or a message fades in.
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(seriousViolations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))).toEqual([]);
}

/** Gives each test its own `backend`, which serves a production build of the web workspace, and a `workspace`. */
export const test = baseTest.extend({
  ...DESKTOP_OPTIONS,
  backendOptions: [{}, { option: true }],

  webDirectory: [
    async ({}, use) => {
      const outputDirectory = await mkdtemp(join(tmpdir(), 'roadlark-web-'));
      await buildWebWorkspace(outputDirectory);
      await use(outputDirectory);
      await rm(outputDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async backend({ webDirectory, backendOptions }, use) {
    const backend = await startTestBackend({ webDirectory, ...backendOptions });
    await use(backend);
    await backend.stop();
  },

  workspace: async ({ backend }, use) => use(await createTestWorkspace(backend)),
});

export { expect };
