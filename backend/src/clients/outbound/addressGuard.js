import { isIP } from 'node:net';
import { RoadlarkError } from '@roadlark/protocol';
import ipaddr from 'ipaddr.js';

const DEFAULT_PORTS = { 'http:': 80, 'https:': 443 };
const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');
// Link-local is absent: cloud metadata services live there, so no allowance opens it.
const INTERNAL_RANGES = ['private', 'loopback', 'uniqueLocal', 'carrierGradeNat'];

function isPermittedAddress(address, isInternalHostAllowed) {
  const parsedAddress = ipaddr.process(address);
  const range = parsedAddress.range();
  if (range === 'unicast') return parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_UNICAST_IPV6);
  return isInternalHostAllowed && INTERNAL_RANGES.includes(range);
}

/** Returns `input`, relative to `baseUrl`, as an HTTP or HTTPS `URL`. Throws `OUTBOUND_URL_INVALID`. */
export function parseOutboundUrl(input, baseUrl) {
  const url = URL.canParse(input, baseUrl) ? new URL(input, baseUrl) : null;
  if (!url || !DEFAULT_PORTS[url.protocol] || url.username || url.password) {
    throw new RoadlarkError('OUTBOUND_URL_INVALID', 'url must be an HTTP or HTTPS URL without credentials');
  }
  return url;
}

const getPort = (url) => Number(url.port || DEFAULT_PORTS[url.protocol]);

/** Returns whether an entry of `hosts`, each `name` or `name:port`, covers `url`. */
export function isHostListed(url, hosts) {
  return hosts.some((host) => [url.hostname, `${url.hostname}:${getPort(url)}`].includes(host.toLowerCase()));
}

async function resolveAddresses(hostname, resolveHost) {
  if (isIP(hostname)) return [hostname];
  const addresses = await resolveHost(hostname).catch(() => []);
  if (addresses.length > 0) return addresses;
  throw new RoadlarkError('OUTBOUND_HOST_NOT_FOUND', `host ${hostname} has no address`);
}

/**
 * Resolves the host of `url` once and returns `{ hostname, port, addresses }`. The caller connects only to these
 * addresses, so a second DNS answer cannot change the destination.
 */
export async function resolvePermittedTarget(url, { resolveHost, allowedInternalHosts }) {
  const hostname = url.hostname.replace(/^\[|\]$/g, '');
  const port = getPort(url);
  const addresses = await resolveAddresses(hostname, resolveHost);
  const isInternalHostAllowed = isHostListed(url, allowedInternalHosts);
  if (!addresses.every((address) => isPermittedAddress(address, isInternalHostAllowed))) {
    throw new RoadlarkError('OUTBOUND_ADDRESS_BLOCKED', `host ${hostname} resolves to a non-public address`);
  }
  return { hostname, port, addresses };
}
