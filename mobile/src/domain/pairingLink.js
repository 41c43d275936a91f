import { RoadlarkError } from '@roadlark/protocol';

const LINK_PATTERN = /roadlark:\/\/connect\/?\?(\S+)/i;

export const isPairingLink = (text) => LINK_PATTERN.test(text);

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns `{ apiBase, host, code }` of the pairing link in `text`. `apiBase` must use one of `allowedProtocols`. */
export function parsePairingLink(text, allowedProtocols) {
  const params = new URLSearchParams(text.match(LINK_PATTERN)?.[1] ?? '');
  const code = params.get('code');
  const url = parseUrl(params.get('apiBase'));
  if (!code || !url || url.username || url.password) {
    throw new RoadlarkError('PAIRING_LINK_INVALID', 'link must have a code and an apiBase without credentials');
  }
  if (!allowedProtocols.includes(url.protocol)) {
    throw new RoadlarkError('PAIRING_LINK_INSECURE', `apiBase must use ${allowedProtocols}; received ${url.protocol}`);
  }
  return { apiBase: `${url.origin}${url.pathname.replace(/\/$/, '')}`, host: url.host, code };
}
