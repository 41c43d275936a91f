import { beforeEach, expect, it } from 'vitest';
import { startTestRuntime } from '../../../test/support/phoneRuntime';
import { groupContacts } from '../domain/contactRules';

let contacts;

const listNames = async (options) => (await contacts.listContacts(options)).map(({ name }) => name);

beforeEach(async () => {
  ({ contacts } = await startTestRuntime());
  await contacts.saveContact('kolb', { name: 'Sören von Kolb', company: 'Talwerk AG', phone: '+493023125100' });
  await contacts.saveContact('roos', { name: 'ilka Roos' });
  await contacts.saveContact('aksoy', { name: 'Dr. Özlem Aksoy' });
});

it('lists the first contacts by initial, whatever their case, titles and umlauts', async () => {
  expect(groupContacts(await contacts.listContacts({ limit: 2 }))).toMatchObject([
    { title: 'I', data: [{ id: 'roos' }] },
    { title: 'O', data: [{ id: 'aksoy' }] },
  ]);
});

it.each(['soren', 'KOLB talwerk', '030 231', '+49 30'])('finds %j beyond the first page', async (search) => {
  expect(await listNames({ search, limit: 2 })).toEqual(['Sören von Kolb']);
});

it('finds a merged contact by its old and its new fields', async () => {
  await contacts.mergeContact('new', { name: 'Sören von Kolb', role: 'Einkauf' }, { id: 'kolb' });
  expect(await listNames({ search: 'einkauf talwerk' })).toEqual(['Sören von Kolb']);
});
