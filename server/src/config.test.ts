import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const REQUIRED = { DATA_DIRECTORY: '/srv/splitwax' };

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED, PORT: '' }).PORT).toBe(4000);
});

it('splits client ids at commas and spaces', () => {
  const config = parseConfig({ ...REQUIRED, GOOGLE_CLIENT_IDS: 'web, ios,' });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(['web', 'ios']);
});

it.each([
  ['DATA_DIRECTORY', { DATA_DIRECTORY: '' }],
  ['PORT', { PORT: 'http' }],
  ['REDIS_URL', { REDIS_URL: 'localhost:6379' }],
  ['SEPARATION_MODEL_PATH', { SEPARATION_MODEL_PATH: '/missing/model.onnx' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://localhost' }],
])('names %s when it is missing or invalid', (name, environment) => {
  expect(() => parseConfig({ ...REQUIRED, ...environment })).toThrow(name);
});
