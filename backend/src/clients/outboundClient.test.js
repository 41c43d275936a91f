import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PUBLIC_ADDRESS, createLoopbackOutboundClient } from '../../../test/fakes/loopbackOutboundClient.js';
import { createCertificate } from '../../../test/support/certificates.js';
import { createOutboundClient } from './outboundClient.js';

async function startClient(handleRequest, addressesByHost) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createLoopbackOutboundClient({ getPort: () => server.address().port, addressesByHost });
}

async function echoRequest(request, response) {
  const { method, url, headers } = request;
  response.writeHead(201, { etag: '"v1"' }).end(JSON.stringify({ method, url, headers, body: await text(request) }));
}

const redirectRootTo = (location, status) => (request, response) =>
  request.url === '/' ? response.writeHead(status, { location }).end() : echoRequest(request, response);

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('requests', () => {
  it('sends method, path, headers and body and exposes the response', async () => {
    const client = await startClient(echoRequest);
    const options = { method: 'POST', headers: { 'X-Token': 'a' }, body: 'Grüße' };
    const response = await client.sendRequest('http://crm.test/hook?a=1', options);
    expect(response).toMatchObject({ status: 201, headers: { etag: '"v1"' }, url: 'http://crm.test/hook?a=1' });
    expect(JSON.parse(response.body)).toMatchObject({
      method: 'POST',
      url: '/hook?a=1',
      headers: { host: 'crm.test', 'x-token': 'a', 'content-length': '7' },
      body: 'Grüße',
    });
    expect(client.connections).toEqual([{ hostname: 'crm.test', port: 80, addresses: [PUBLIC_ADDRESS] }]);
  });

  it('uses TLS for an HTTPS URL', async () => {
    const client = await startClient(echoRequest);
    await expectErrorCode(client.sendRequest('https://crm.test/'), 'OUTBOUND_TLS_FAILED');
    expect(client.connections[0].port).toBe(443);
  });

  it('verifies the certificate at the second address of a host whose first is unreachable', async () => {
    const server = createHttpsServer(createCertificate('crm.test')).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close());
    const client = createOutboundClient({ resolveHost: async () => ['::1', '127.0.0.1'] });
    const response = client.sendRequest(`https://crm.test:${server.address().port}/`, {
      allowedInternalHosts: ['crm.test'],
    });
    await expect(response).rejects.toThrow('DEPTH_ZERO_SELF_SIGNED_CERT');
  });

  it('rejects a response that ends before its declared length', async () => {
    const client = await startClient((_request, response) => {
      response.writeHead(200, { 'content-length': 100 }).write('partial', () => response.destroy());
    });
    await expectErrorCode(client.sendRequest('http://site.test/'), 'OUTBOUND_CONNECTION_FAILED');
  });

  it('returns an empty body for a 304 that names an encoding', async () => {
    const client = await startClient((_request, response) =>
      response.writeHead(304, { 'content-encoding': 'gzip' }).end(),
    );
    expect(await client.sendRequest('http://site.test/')).toMatchObject({ status: 304, body: Buffer.alloc(0) });
  });
});

describe('address guard', () => {
  it.each(['ftp://site.test/', 'file:///tmp/a', 'site.test', 'http://user:secret@site.test/'])(
    'refuses the URL %s',
    async (url) => {
      const client = await startClient(echoRequest);
      await expectErrorCode(client.sendRequest(url), 'OUTBOUND_URL_INVALID');
    },
  );

  it.each([
    ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.31.0.1', '192.168.0.1', '169.254.10.10', '100.64.0.1', '224.0.0.1'],
    ...['::1', '::', 'fe80::1', 'fd12::1', '::ffff:10.0.0.1', '::7f00:1', '64:ff9b::a00:1', '2002:a00:1::'],
  ])('opens no connection to a host of which one address is %s', async (address) => {
    const client = await startClient(echoRequest, { 'site.test': [PUBLIC_ADDRESS, address] });
    await expectErrorCode(client.sendRequest('http://site.test/'), 'OUTBOUND_ADDRESS_BLOCKED');
    expect(client.connections).toEqual([]);
  });

  it.each(['127.1', '2130706433', '0x7f.0.0.1', '[::1]', '[::ffff:7f00:1]'])('refuses the literal %s', async (host) => {
    const client = await startClient(echoRequest);
    await expectErrorCode(client.assertUrlPermitted(`http://${host}/`), 'OUTBOUND_ADDRESS_BLOCKED');
  });

  it('reports a host without addresses', async () => {
    const client = await startClient(echoRequest, { 'site.test': [] });
    await expectErrorCode(client.sendRequest('http://site.test/'), 'OUTBOUND_HOST_NOT_FOUND');
  });

  it('reaches an internal host only under its allowed name and port', async () => {
    const client = await startClient(echoRequest, { 'crm.test': ['10.0.0.5'], 'other.test': ['10.0.0.5'] });
    const options = { allowedInternalHosts: ['CRM.test:8080'] };
    expect((await client.sendRequest('http://crm.test:8080/', options)).status).toBe(201);
    await expectErrorCode(client.sendRequest('http://crm.test/', options), 'OUTBOUND_ADDRESS_BLOCKED');
    await expectErrorCode(client.sendRequest('http://other.test:8080/', options), 'OUTBOUND_ADDRESS_BLOCKED');
    await expectErrorCode(client.sendRequest('http://crm.test:8080/'), 'OUTBOUND_ADDRESS_BLOCKED');
  });

  it('refuses a link-local address of an allowed host', async () => {
    const client = await startClient(echoRequest, { 'crm.test': ['169.254.10.10'] });
    const response = client.sendRequest('http://crm.test/', { allowedInternalHosts: ['crm.test'] });
    await expectErrorCode(response, 'OUTBOUND_ADDRESS_BLOCKED');
  });
});

describe('redirects', () => {
  it('exposes the final URL and sends no credentials to another origin', async () => {
    const client = await startClient(redirectRootTo('http://other.test/news', 302));
    const response = await client.sendRequest('http://site.test/', { headers: { Authorization: 'Bearer a' } });
    expect(response.url).toBe('http://other.test/news');
    expect(JSON.parse(response.body).headers).not.toHaveProperty('authorization');
  });

  it('checks the address of each redirect', async () => {
    const client = await startClient(redirectRootTo('http://intranet.test/a', 302), { 'intranet.test': ['10.0.0.5'] });
    await expectErrorCode(client.sendRequest('http://site.test/'), 'OUTBOUND_ADDRESS_BLOCKED');
    expect(client.connections).toHaveLength(1);
  });

  it('repeats the body of a POST after a 308', async () => {
    const client = await startClient(redirectRootTo('/v2', 308));
    const response = await client.sendRequest('http://crm.test/', { method: 'POST', body: 'report' });
    expect(JSON.parse(response.body)).toMatchObject({ method: 'POST', url: '/v2', body: 'report' });
  });

  it.each([{ method: 'POST', body: 'report' }, { shouldFollowRedirects: false }])(
    'returns a 302 for %o',
    async (options) => {
      const client = await startClient(redirectRootTo('/login', 302));
      expect((await client.sendRequest('http://crm.test/', options)).status).toBe(302);
    },
  );

  it('ends a redirect loop', async () => {
    const client = await startClient(redirectRootTo('/', 301));
    await expectErrorCode(client.sendRequest('http://site.test/'), 'OUTBOUND_TOO_MANY_REDIRECTS');
    expect(client.connections).toHaveLength(6);
  });
});

describe('limits', () => {
  it.each([
    ['identity', Buffer.from],
    ['gzip', gzipSync],
    ['deflate', deflateSync],
    ['br', brotliCompressSync],
  ])('applies maxBodyBytes after %s decoding', async (encoding, encodeBody) => {
    const body = 'a'.repeat(100_000);
    const client = await startClient((_request, response) => {
      response.writeHead(200, { 'content-encoding': encoding }).end(encodeBody(body));
    });
    expect(String((await client.sendRequest('http://site.test/', { maxBodyBytes: 100_000 })).body)).toBe(body);
    await expectErrorCode(client.sendRequest('http://site.test/', { maxBodyBytes: 99_999 }), 'OUTBOUND_BODY_TOO_LARGE');
  });

  it('applies timeoutMs to a body that never ends', async () => {
    const client = await startClient((_request, response) => response.write('a'));
    await expectErrorCode(client.sendRequest('http://site.test/', { timeoutMs: 100 }), 'OUTBOUND_TIMEOUT');
    expect(await client.sendRequest('http://site.test/', { shouldReadBody: false })).toMatchObject({ status: 200 });
  });

  it('gives up after 15 s by default, also during DNS resolution', async () => {
    const client = await startClient(echoRequest, { 'site.test': new Promise(() => {}) });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const response = client.sendRequest('http://site.test/');
    vi.advanceTimersByTime(15_000);
    await expect(response).rejects.toMatchObject({
      code: 'OUTBOUND_TIMEOUT',
      message: expect.stringContaining('15000 ms'),
    });
  });
});
