import { readFileSync, readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../backend/src/core/migrations.js';
import { applyMigrations, createDatabase } from '../../mobile/src/db/createDatabase.js';
import { migrationScripts } from '../../mobile/src/db/migrationScripts.js';
import { listRecords } from '../../mobile/src/db/repositories/recordQueryRepository.js';
import { selectGrantedConsents } from '../../mobile/src/redux/slices/consentSlice.js';
import { selectSettings } from '../../mobile/src/redux/slices/settingsSlice.js';
import { selectOwnerKey } from '../../mobile/src/redux/slices/workspaceSlice.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { createFakeSqlite } from '../fakes/sqlite.js';
import { pairTestPhone } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { createTestDatabase, querySql } from '../support/database.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import { openSocketClient } from '../support/socketClient.js';

const FIXTURE_DIRECTORY = new URL('../fixtures/', import.meta.url);

const rejectCall = () => Promise.reject(new Error('not available in this test'));

/** Returns `{ table: rowCount }` for the tables that `tableNameSql` lists. `queryRows` returns rows as arrays. */
async function countRowsByTable(queryRows, tableNameSql) {
  const rowCounts = {};
  for (const [name] of await queryRows(tableNameSql))
    rowCounts[name] = Number((await queryRows(`SELECT count(*) FROM ${name}`))[0][0]);
  return rowCounts;
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (formatName) => {
  const readFixture = (fileName) => readFileSync(new URL(`${formatName}/${fileName}`, FIXTURE_DIRECTORY));

  it("opens a phone's database and settings whole", async () => {
    const services = createFakePhoneServices({ sqlite: createFakeSqlite(readFixture('phone.sqlite')) });
    // An unreadable secure store keeps the phone connected and offline.
    services.tokenStore.read = rejectCall;
    for (const entry of Object.entries(JSON.parse(readFixture('phoneStorage.json'))))
      await services.keyValueStorage.setItem(...entry);
    const connection = await services.sqlite.open();
    const countRows = () =>
      countRowsByTable(connection.queryRows, "SELECT name FROM sqlite_master WHERE type = 'table'");
    const storedRowCounts = await countRows();
    expect(Object.values(storedRowCounts)).not.toContain(0);
    await applyMigrations(createDatabase(connection), migrationScripts);
    expect(await countRows()).toMatchObject(storedRowCounts);

    const runtime = await startTestRuntime(services);
    expect(runtime.select(selectSettings)).toMatchObject({ uiLang: 'de', toughReminderTime: '07:45' });
    expect(runtime.select(selectGrantedConsents)).toEqual(['salesData']);
    expect(await listRecords(runtime.database, { limit: 10 })).toMatchObject([
      { type: 'report', customer: 'Albtrauf Möbel GmbH', status: 'syncFailed' },
      { type: 'offer', customer: 'Förde Feinkost KG', amount: 475, status: 'filed' },
    ]);
    expect(await runtime.recordSync.countUnsentRecords()).toBe(1);
    const draft = await runtime.draft.findCurrentDraft(runtime.select(selectOwnerKey));
    expect(draft.record.body).toContain('second warehouse');
    expect(await runtime.contacts.listContacts({ search: 'löwen' })).toMatchObject([{ name: 'Maren Löwenstein' }]);
  });

  it('opens a backend dump whole', async () => {
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    onTestFinished(dropDatabase);
    await querySql(databaseUrl, gunzipSync(readFixture('backend.sql.gz')).toString());
    const queryRows = async (statement) => (await querySql(databaseUrl, statement)).map(Object.values);
    const countRows = () => countRowsByTable(queryRows, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const storedRowCounts = await countRows();
    await migrateDatabase(databaseUrl);
    expect(await countRows()).toMatchObject(storedRowCounts);

    const backend = await startTestBackend({
      databaseUrl,
      clients: { outbound: { sendRequest: rejectCall, assertUrlPermitted: rejectCall } },
    });
    onTestFinished(backend.stop);
    const [[workspaceId, memberId]] = await queryRows("SELECT workspace_id, id FROM members WHERE role = 'admin'");
    const phone = await pairTestPhone(backend, { workspaceId, memberId });
    const events = await (await openSocketClient(backend, phone)).sendTurn({ text: 'Revenue in 2026?' });
    expect(events.at(-1).attachments[0].value).toBe(1310697);
    expect((await phone.api.get('/records')).body.items).toMatchObject([
      { customer: 'Förde Feinkost KG', amount: 475 },
    ]);
    expect((await phone.api.get('/watch')).body.items).toHaveLength(4);
  });
});
