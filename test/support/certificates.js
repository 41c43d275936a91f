import { generateKeyPairSync, randomUUID } from 'node:crypto';
import forge from 'node-forge';

const DAY_MS = 24 * 3600_000;
const DNS_NAME_TYPE = 2;

/** Returns a new self-signed `{ key, cert }` for `hostname`, in PEM format. */
export function createCertificate(hostname, { remainingDays = 1 } = {}) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs1', format: 'pem' });
  const privateKey = forge.pki.privateKeyFromPem(key);
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.validity.notBefore = new Date(Date.now() - 7 * DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + remainingDays * DAY_MS);
  // OpenSSL looks up an issuer by its name, so each certificate needs its own.
  const subject = [{ name: 'commonName', value: randomUUID() }];
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: DNS_NAME_TYPE, value: hostname }] }]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return { key, cert: forge.pki.certificateToPem(certificate) };
}
