import { expect, it } from 'vitest';
import { describeFailure } from './errors.js';

// The errors that pg throws for an untrusted certificate, a server without TLS and a missing password.
it.each([
  ['self-signed certificate', 'DEPTH_ZERO_SELF_SIGNED_CERT'],
  ['The server does not support SSL connections', undefined],
  ['SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string', undefined],
])('names DATABASE_URL for "%s"', (message, code) => {
  expect(describeFailure(Object.assign(new Error(message), { code }))).toBe(
    `cannot connect to DATABASE_URL: ${message}`,
  );
});

it('gives the cause of a failed query without its parameters', () => {
  const error = new Error('Failed query: insert; params: Alpen Bau', { cause: new Error('permission denied') });
  expect(describeFailure(error)).toBe('permission denied');
});
