import { LIMITS } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { createPngImage } from '../support/images.js';
import { importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';

const LINES = [
  { date: '2027-02-01', revenue: 40, category: 'Adhesives', customer: 'Böttcher Holz' },
  { date: '2027-02-02', revenue: 900, category: 'Pallets', customer: 'Lindner Glas' },
];

let backend, workspace, web;

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  workspace = await createTestWorkspace(backend);
  web = await signInTestMember(backend, workspace.admin);
});
afterAll(() => backend.stop());

describe('logo', () => {
  const uploadLogo = (content) => web.put('/branding/logo').type('image/jpeg').send(content);
  const getLogoUrl = async () => (await pairTestPhone(backend, workspace.admin)).branding.brandLogoUrl;

  it('is served without a session, under its detected type, until it is replaced or removed', async () => {
    await uploadLogo(createPngImage(10)).expect(204);
    const firstUrl = await getLogoUrl();
    const response = await fetch(firstUrl);
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(response.headers.get('cross-origin-resource-policy')).toBe('cross-origin');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(createPngImage(10));

    await uploadLogo(createPngImage(20)).expect(204);
    expect((await fetch(firstUrl)).status).toBe(404);
    expect((await fetch(await getLogoUrl())).status).toBe(200);
    await web.delete('/branding/logo').expect(204);
    expect(await getLogoUrl()).toBeNull();
  });

  it('stays unchanged after an upload that is no raster image or too large', async () => {
    await uploadLogo(createPngImage()).expect(204);
    const logoUrl = await getLogoUrl();
    await uploadLogo(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')).expect(415);
    await uploadLogo(createPngImage().subarray(0, 12)).expect(415);
    await uploadLogo(Buffer.concat([createPngImage(), Buffer.alloc(LIMITS.logoBytes)])).expect(413);
    expect(await getLogoUrl()).toBe(logoUrl);
  });
});

describe('synonyms', () => {
  const SYNONYM = { term: 'Päppzeug', field: 'category', value: 'Adhesives' };

  it('apply to the next question after each change', async () => {
    await importTestLines(backend, workspace, LINES);
    const client = await openSocketClient(backend, await pairTestPhone(backend, workspace.admin));
    async function askRevenue() {
      const { attachments } = (await client.sendTurn({ text: 'Umsatz mit Päppzeug' })).at(-1);
      return attachments.find(({ type }) => type === 'value')?.value;
    }
    expect(await askRevenue()).toBeUndefined();
    const { id } = (await web.post('/synonyms').send(SYNONYM).expect(201)).body;
    expect(await askRevenue()).toBe(40);
    await web
      .put(`/synonyms/${id}`)
      .send({ ...SYNONYM, value: 'Pallets' })
      .expect(200);
    expect(await askRevenue()).toBe(900);
    await web.delete(`/synonyms/${id}`).expect(204);
    expect(await askRevenue()).toBeUndefined();
  });

  it('have one meaning per term, in any spelling, and name a known measure', async () => {
    await web.post('/synonyms').send(SYNONYM).expect(201);
    await web
      .post('/synonyms')
      .send({ ...SYNONYM, term: ' PAEPPZEUG! ' })
      .expect(409);
    await web
      .post('/synonyms')
      .send({ ...SYNONYM, term: '?!' })
      .expect(400);
    await web.post('/synonyms').send({ term: 'Ertrag', field: 'measure', value: 'unknown' }).expect(400);
    expect((await web.get('/synonyms')).body.items).toMatchObject([SYNONYM]);
  });
});

it('searches dimension values regardless of case and umlaut spelling', async () => {
  await importTestLines(backend, workspace, LINES);
  await web.get('/dimension-values?field=customer&search=BOETT').expect({ items: ['Böttcher Holz'], valueCount: 2 });
});
