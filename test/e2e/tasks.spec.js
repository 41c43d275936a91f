import { pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  allowRequestedConsents,
  getLastAnswer,
  installTestClock,
  openTab,
  sendMessage,
  startDemo,
} from './support/phone.js';

const DAY_MS = 86_400_000;
const TOAST_DURATION_MS = 6000;

const getSectionRows = (page, sectionName) => page.getByTestId(`${sectionName}-task`);
const callNotifier = (page, method, argument) =>
  page.evaluate((call) => window.roadlarkServices.notifier[call.method](call.argument), { method, argument });

async function pickValue(page, buttonName, value) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await pressButton(page, 'Apply');
}

async function addTask(page, title, { dueAt, isTough } = {}) {
  await pressButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (dueAt) await pickValue(page, /^Due:/, dueAt);
  if (isTough) await page.getByRole('switch', { name: 'Set as tough job' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
  await page.clock.fastForward(TOAST_DURATION_MS);
}

async function completeTask(page, title) {
  await page.getByRole('checkbox', { name: title }).click();
  await expect(page.getByRole('checkbox', { name: title })).toBeChecked();
}

async function swipeRow(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await installTestClock(page);
  await startDemo(page);
  await openTab(page, 'Tasks');
  await page.clock.setSystemTime('2027-03-17T10:00:00+01:00');
});

test('acceptance 05: a task due in two minutes notifies on time, unless it is completed first', async ({ page }) => {
  await addTask(page, 'Call back', { dueAt: '2027-03-17T10:02' });
  await addTask(page, 'Send samples', { dueAt: '2027-03-17T10:02' });
  await completeTask(page, 'Send samples');
  await expect.poll(() => callNotifier(page, 'listPending')).toHaveLength(1);

  await page.clock.pauseAt('2027-03-17T10:01:59+01:00');
  expect(await callNotifier(page, 'listDeliveries')).toEqual([]);
  await expect(getSectionRows(page, 'today')).toContainText('Call back');
  await page.clock.runFor(1000);
  expect(await callNotifier(page, 'listDeliveries')).toMatchObject([{ title: 'Call back', body: 'Due now' }]);
  await page.clock.resume();
  await expect(getSectionRows(page, 'overdue')).toContainText('Call back');
  await pressButton(page, 'Open');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call back');
});

test('acceptance 06: the streak grows from 3 to 4 and stays there after a second tough job', async ({ page }) => {
  for (const title of ['Wednesday job', 'Thursday job', 'Friday job']) {
    await addTask(page, title, { isTough: true });
    await completeTask(page, title);
    await page.clock.fastForward(DAY_MS);
  }
  await addTask(page, 'Settle the complaint');
  await expect(page.getByText('Streak: 3')).toBeVisible();
  await pressButton(page, 'Set as tough job');
  await expect(getSectionRows(page, 'tough')).toContainText('Settle the complaint');
  await completeTask(page, 'Settle the complaint');
  await expect(page.getByText('Streak: 4')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(page.getByText('Best: 3')).toBeVisible();
  await completeTask(page, 'Settle the complaint');
  await addTask(page, 'Renegotiate the rebate', { isTough: true });
  await completeTask(page, 'Renegotiate the rebate');
  await expect(page.getByText('Streak: 4')).toBeVisible();
});

test('the dashboard adds a first tough job', async ({ page }) => {
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Add a tough job');
  await page.getByRole('textbox', { name: 'Title' }).fill('Settle the complaint');
  await pressButton(page, 'Save');
  await openTab(page, 'Tasks');
  await expect(getSectionRows(page, 'tough')).toContainText('Settle the complaint');
});

test('swiping completes and deletes, undo restores, and the menu does the same', async ({ page }) => {
  await addTask(page, 'Call back', { dueAt: '2027-03-18T09:00' });
  const [upcomingRow, doneRow] = [getSectionRows(page, 'upcoming'), getSectionRows(page, 'done')];
  await swipeRow(page, upcomingRow, -60);
  await swipeRow(page, upcomingRow, 160);
  await expect(doneRow).toContainText('Call back');
  await pressButton(page, 'Undo');

  await swipeRow(page, upcomingRow, -160);
  await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  await expect.poll(() => callNotifier(page, 'listPending')).toEqual([]);
  await pressButton(page, 'Undo');
  await expect(upcomingRow).toContainText('Tomorrow, 09:00');
  await expect.poll(() => callNotifier(page, 'listPending')).toMatchObject([{ fireAt: '2027-03-18T08:00:00.000Z' }]);

  for (const [action, expectedLocator] of [
    ['Mark as done', doneRow],
    ['Reopen', upcomingRow],
    ['Next week', page.getByText('Suggested: postponed once')],
    ['Delete', page.getByRole('heading', { name: 'No tasks yet' })],
  ]) {
    await page.clock.fastForward(TOAST_DURATION_MS);
    await pressButton(page, 'Actions for Call back');
    await pressButton(page, action);
    await expect(expectedLocator).toBeVisible();
  }
});

test('a reminder can be snoozed and completed, also after a restart', async ({ page }) => {
  await addTask(page, 'Call back', { dueAt: '2027-03-18T09:00' });
  await page.reload();
  await openTab(page, 'Tasks');
  await expect.poll(() => callNotifier(page, 'listPending')).toHaveLength(1);
  await page.clock.fastForward(DAY_MS);
  await expect(getSectionRows(page, 'overdue')).toContainText('Today, 09:00');
  const [{ taskId }] = await callNotifier(page, 'listDeliveries');
  await callNotifier(page, 'emitResponse', { taskId, action: 'snooze' });
  await expect.poll(() => callNotifier(page, 'listPending')).toMatchObject([{ body: 'Still open' }]);
  await callNotifier(page, 'emitResponse', { taskId, action: 'done' });
  await expect(getSectionRows(page, 'done')).toContainText('Call back');
  await callNotifier(page, 'emitResponse', { taskId: 'deleted-task', action: 'open' });
  await expect(page.getByRole('heading', { name: 'This task has been deleted.' })).toBeVisible();
});

test('a reminder that launches the app opens its task', async ({ page }) => {
  await addTask(page, 'Call back', { dueAt: '2027-03-18T09:00' });
  const [{ taskId }] = await callNotifier(page, 'listPending');
  await page.addInitScript(
    (response) => {
      function deliverLaunchResponse({ notifier }) {
        notifier.subscribeToResponses = (listener) => void listener(response);
      }
      Object.defineProperty(window, 'roadlarkServices', { set: deliverLaunchResponse });
    },
    { taskId, action: 'open' },
  );
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a task from a conversation links back to it', async ({ page }) => {
  await openTab(page, 'Assistant');
  await sendMessage(page, 'Remind me to order brochures tomorrow');
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toContainText('brochures');
  await pressButton(page, 'New conversation');
  await openTab(page, 'Tasks');
  await getSectionRows(page, 'upcoming').click();
  await page.getByRole('button', { name: /^From a conversation/ }).click();
  await expect(getLastAnswer(page)).toContainText('brochures');
});

test('a ring opens the goal editor, and the assistant answers from the new goals', async ({ page }) => {
  await openTab(page, 'Dashboard');
  await page.getByTestId('reports-ring').click();
  await page.getByRole('textbox', { name: 'Reports per week' }).fill('100');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 99.');
  await page.getByRole('textbox', { name: 'Reports per week' }).fill('2');
  await pressButton(page, 'Offers per week: more');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('reports-ring')).toContainText('0/2');
  await expect(page.getByTestId('offers-ring')).toContainText('0/6');
  await openTab(page, 'Assistant');
  await sendMessage(page, 'How is my week going?');
  await expect(getLastAnswer(page)).toContainText('0 reports, 2 more to your goal of 2');
});

test('the reminder time applies at once, and deleting all data returns to an empty app', async ({ page }) => {
  await addTask(page, 'Settle the complaint', { isTough: true });
  await openTab(page, 'Settings');
  await pickValue(page, /^Tough-job reminder/, '07:15');
  await expect.poll(() => callNotifier(page, 'listPending')).toMatchObject([{ dailyTime: '07:15' }]);

  await pressButton(page, 'Delete all local data');
  await pressButton(page, 'Cancel');
  expect(await callNotifier(page, 'listPending')).toHaveLength(1);
  await pressButton(page, 'Delete all local data');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Try demo');
  expect(await callNotifier(page, 'listPending')).toEqual([]);
  await openTab(page, 'Tasks');
  await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText('Every day at 08:30')).toBeVisible();
});
