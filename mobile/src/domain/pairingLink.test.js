import { buildPairingUrl } from '@roadlark/protocol';
import { expect, it } from 'vitest';
import { parsePairingLink } from './pairingLink';

const parseLink = (apiBase) => parsePairingLink(buildPairingUrl({ apiBase, code: 'a+b' }), ['https:']);

it('reads a link that is pasted with surrounding text', () => {
  const url = buildPairingUrl({ apiBase: 'https://sales.example:8443/api/v1/', code: 'a+b' });
  expect(parsePairingLink(`Your link: ${url}\n`, ['https:'])).toEqual({
    apiBase: 'https://sales.example:8443/api/v1',
    host: 'sales.example:8443',
    code: 'a+b',
  });
});

it.each([
  ['http://sales.example/api/v1', 'PAIRING_LINK_INSECURE'],
  ['https://sales.example@other.example/api/v1', 'PAIRING_LINK_INVALID'],
  ['sales', 'PAIRING_LINK_INVALID'],
])('rejects apiBase %s with %s', (apiBase, code) => {
  expect(() => parseLink(apiBase)).toThrow(expect.objectContaining({ code }));
});
