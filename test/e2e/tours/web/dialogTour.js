import { openWebPage } from '../../support/web.js';
import { seedRep } from '../seedTourWorkspace.js';
import { inspectPage } from './inspectPage.js';

export async function tourDialogs(driver, { backend, workspace }) {
  const { page, t, getControl, getText, pressButton } = driver;
  const dialog = page.getByRole('dialog');
  const openPage = (name) => page.goto(`${backend.origin}/${name}`);
  const rep = await seedRep(backend, workspace);

  await openWebPage(page, backend, workspace.admin, '/members');
  await pressButton('members:invite');
  await pressButton('members:createInvitation');
  await inspectPage(driver, 'invalid invitation', getText('members:scope.required'));
  await driver.answerSheet('actions.cancel');
  await pressButton('members:menu', rep);
  await inspectPage(driver, 'member menu', page.getByRole('menu'));
  await getControl('menuitem', 'members:invitationLink.action').click();
  await inspectPage(driver, 'invitation link', getControl('textbox', 'members:invitationLink.label'));

  await openPage('devices');
  await pressButton('devices:revoke.action');
  await inspectPage(driver, 'revocation question', dialog);
  await driver.answerSheet('actions.cancel');
  await pressButton('account:menu', workspace.admin);
  await getControl('menuitem', 'account:changePassword.title').click();
  await inspectPage(driver, 'password form', dialog);

  await openPage('synonyms');
  await pressButton('synonyms:add');
  await inspectPage(driver, 'synonym form', dialog);

  await openPage('watch');
  await inspectPage(driver, 'no competitors', getText('watch:emptyTitle'));
  await pressButton('watch:titles.addCompetitor');
  await dialog.getByLabel(t('labels.name')).fill('Halcott Packaging');
  await dialog.getByLabel(t('watch:form.url')).fill('http://halcott.test');
  await pressButton('watch:form.continue');
  await inspectPage(driver, 'competitor form', page.getByTestId('source-preview'));

  await openPage('webhook');
  await inspectPage(driver, 'webhook setup', getText('webhook:setup.title'));
}
