import { createPasswordLink } from '../../backend/src/services/memberService.js';
import { createTestMember, ensureTestPassword } from '../support/accounts.js';
import { expect, expectAccessiblePage, openWebPage, test } from './support/web.js';

const PASSWORD = 'seven larks ascending';

const expectHeading = (page, text) => expect(page.getByRole('heading', { level: 1 })).toHaveText(text);

async function submitCredentials(page, email, password) {
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function selectAccountAction(page, name) {
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('an admin invites a rep, who accepts once and sees no admin page', async ({ page, backend, workspace }) => {
  await openWebPage(page, backend, workspace.admin, '/members');
  await page.getByRole('button', { name: 'Invite member' }).click();
  await page.getByLabel('Name').fill('Mara Voss');
  await page.getByLabel('Email address').fill('mara@example.com');
  await page.getByRole('button', { name: 'Create invitation' }).click();
  await expect(page.getByText('Choose which sales this member can see.')).toBeVisible();
  await page.getByLabel('Only the sales in chosen regions').check();
  await page.getByLabel('Regions', { exact: true }).fill('North');
  await page.getByRole('option', { name: 'North' }).click();
  await page.getByLabel('Name').click();
  await expectAccessiblePage(page);
  await page.getByRole('button', { name: 'Create invitation' }).click();
  const inviteUrl = await page.getByLabel('Invitation link').inputValue();
  await expect(page.getByRole('row', { name: /Mara Voss/ })).toContainText(/North.*Invited/);

  await page.goto(inviteUrl);
  await expectHeading(page, 'Join Test Trading');
  await page.getByLabel('New password').fill('too short');
  await expect(page.getByText('Use 12 to 200 characters.')).toBeVisible();
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Accept invitation' }).click();
  await expectHeading(page, 'Connect a phone');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Overview',
    'Records',
    'Devices',
    'Connect a phone',
  ]);

  await page.goto(`${backend.origin}/members`);
  await expect(page).toHaveURL(/\/overview$/);
  await page.goto(inviteUrl);
  await expectHeading(page, 'This link no longer works');
});

test('a member signs in, changes the password and signs out', async ({ page, backend, workspace: { admin } }) => {
  const password = await ensureTestPassword(backend, admin);
  await page.goto(`${backend.origin}/devices`);
  await submitCredentials(page, admin.email, 'wrong');
  await expect(page.getByRole('alert')).toHaveText('The email address or password is not correct.');
  await expectAccessiblePage(page);
  await submitCredentials(page, admin.email, password);
  await expectHeading(page, 'Devices');

  await selectAccountAction(page, 'Change password');
  await page.getByLabel('Current password').fill(password);
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await selectAccountAction(page, 'Sign out');
  await submitCredentials(page, admin.email, PASSWORD);
  await expectHeading(page, 'Devices');
});

test('an ended session leads to sign-in and back to the requested page', async ({ page, backend, workspace }) => {
  await openWebPage(page, backend, workspace.admin, '/branding');
  await expectHeading(page, 'Branding');
  await page.context().clearCookies();
  await page.getByRole('link', { name: 'Members' }).click();
  await submitCredentials(page, workspace.admin.email, workspace.admin.password);
  await expect(page.getByRole('row', { name: /Alex Winter/ })).toBeVisible();
});

test('a reset link sets a new password and signs in', async ({ page, backend, workspace: { admin } }) => {
  await ensureTestPassword(backend, admin);
  await page.goto((await createPasswordLink(backend.dependencies, admin)).url);
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('button', { name: 'Account: Alex Winter' })).toBeVisible();
});

test('an admin edits and deactivates a member but not the last admin', async ({ page, backend, workspace }) => {
  async function selectMemberAction(memberName, name) {
    await page.getByRole('button', { name: `Actions for ${memberName}` }).click();
    await page.getByRole('menuitem', { name }).click();
    await expect(page.getByRole('menu')).toBeHidden();
  }
  await createTestMember(backend, workspace, { salesScope: { type: 'region', values: ['West'] } });
  await openWebPage(page, backend, workspace.admin, '/members');

  await selectMemberAction('Robin Falk', 'Edit');
  await page.getByLabel('Name').fill('Robin <b>Berg</b>');
  await page.getByRole('button', { name: 'Save' }).click();
  await selectMemberAction('Robin <b>Berg</b>', 'Deactivate');
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('row', { name: /Robin/ })).toContainText(/Robin <b>Berg<\/b>.*West.*Deactivated/);

  await selectMemberAction('Alex Winter', 'Deactivate');
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByText('The workspace needs an admin.')).toBeVisible();
});
