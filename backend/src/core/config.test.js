import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.js';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://app:secret@db/roadlark', PUBLIC_URL: 'https://sales.example/' };

describe('loadConfig', () => {
  it('applies defaults to absent and empty variables', () => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: '', LLM_BASE_URL: '' })).toMatchObject({
      apiBase: 'https://sales.example/api/v1',
      port: 4000,
      host: '127.0.0.1',
      messageRateLimit: 120,
      trustedProxies: ['loopback'],
      outboundAllowedHosts: [],
      languageModel: null,
      transcription: null,
    });
  });

  it('splits lists', () => {
    const lists = { OUTBOUND_ALLOWED_HOSTS: 'CRM.example, erp.example:8443', TRUSTED_PROXIES: '192.0.2.0/24,loopback' };
    expect(loadConfig({ ...REQUIRED_VARIABLES, ...lists })).toMatchObject({
      outboundAllowedHosts: ['crm.example', 'erp.example:8443'],
      trustedProxies: ['192.0.2.0/24', 'loopback'],
    });
  });

  it.each(['http://localhost:4000', 'http://127.0.0.1:4000', 'http://[::1]:4000'])('accepts %s', (publicUrl) => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: publicUrl }).publicUrl).toBe(publicUrl);
  });

  it.each(['postgres://app:ab%2Fcd@db/roadlark', 'postgres://app@/roadlark?host=/run/postgresql'])(
    'accepts %s',
    (databaseUrl) => {
      expect(loadConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
    },
  );

  it('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow('DATABASE_URL: is required; PUBLIC_URL: is required');
  });

  it.each([
    ['PUBLIC_URL', 'http://sales.example'],
    ['PUBLIC_URL', 'http://127.0.0.1.example'],
    ['PUBLIC_URL', 'https://sales.example/roadlark'],
    ['DATABASE_URL', 'mysql://db/roadlark'],
    ['DATABASE_URL', 'postgres://app:ab/cd@db/roadlark'],
    ['DATABASE_URL', 'postgres://app:ab#cd@db/roadlark'],
    ['PORT', '70000'],
    ['MESSAGE_RATE_LIMIT', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '1'],
    ['OUTBOUND_ALLOWED_HOSTS', 'https://crm.example'],
    ['LLM_BASE_URL', 'models.example'],
    ['TRANSCRIPTION_BASE_URL', 'https://models.example/v1'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });
});
