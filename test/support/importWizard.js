import { vi } from 'vitest';

export const sendImportFile = (web, content, fileName = 'sales.csv') =>
  web.post('/imports').query({ fileName }).type('application/octet-stream').send(Buffer.from(content));

/** Uploads `content` through the web agent `web` and returns the path of the import. */
export async function uploadImportFile(web, content, fileName) {
  return `/imports/${(await sendImportFile(web, content, fileName).expect(201)).body.id}`;
}

/** Resolves with the import at `path` once no job runs for it. */
export function waitForImportJob(web, path) {
  async function getIdleImport() {
    const { body } = await web.get(path).expect(200);
    return !['checking', 'importing'].includes(body.status) && body;
  }
  return vi.waitUntil(getIdleImport, { timeout: 170_000, interval: 200 });
}

export async function runImportStep(web, path, step, options) {
  await web.post(`${path}/${step}`).send(options).expect(202);
  return waitForImportJob(web, path);
}
