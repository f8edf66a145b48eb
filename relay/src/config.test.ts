import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { parseConfig } from './config';

const REQUIRED_VARIABLES = { MODEL_BASE_URL: 'https://model.example/v1', MODEL_NAME: 'test-model' };

it('applies the defaults', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    MODEL_REQUEST_OVERRIDES: {},
    HOST: '127.0.0.1',
    PORT: 8787,
    RATE_LIMIT_IP_PER_HOUR: 1200,
    RATE_LIMIT_INSTALL_PER_MINUTE: 30,
    RATE_LIMIT_GLOBAL_PER_DAY: 200_000,
  });
});

it('reads .env.example, with its empty values, as the defaults', () => {
  const exampleVariables = parseEnv(readFileSync(path.join(__dirname, '..', '.env.example'), 'utf8'));
  expect(parseConfig({ ...exampleVariables, ...REQUIRED_VARIABLES })).toEqual(parseConfig(REQUIRED_VARIABLES));
});

it.each([
  ['PORT', '9000', 9000],
  ['MODEL_API_KEY', 'secret\n', 'secret'],
  ['MODEL_BASE_URL', 'http://localhost:8080/v1', 'http://localhost:8080/v1'],
  ['MODEL_REQUEST_OVERRIDES', '{"store":null}', { store: null }],
  ['REDIS_URL', 'rediss://:secret@redis.example:6380', 'rediss://:secret@redis.example:6380'],
  ['TRUSTED_PROXIES', '192.0.2.0/24, ::1', ['192.0.2.0/24', '::1']],
])('parses %s=%j', (name, value, expectedValue) => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toHaveProperty(name, expectedValue);
});

it.each([
  ['MODEL_BASE_URL', undefined],
  ['MODEL_BASE_URL', 'model.example/v1'],
  ['MODEL_BASE_URL', 'https://model.example/v1/chat/completions'],
  ['MODEL_BASE_URL', 'https://user:secret@model.example/v1'],
  ['MODEL_NAME', ' '],
  ['MODEL_API_KEY', 'Bearer secret'],
  ['MODEL_REQUEST_OVERRIDES', '{store:null}'],
  ['MODEL_REQUEST_OVERRIDES', '[]'],
  ['MODEL_REQUEST_OVERRIDES', '{"messages":[]}'],
  ['MODEL_REQUEST_OVERRIDES', '{"stream":true}'],
  ['PORT', '65536'],
  ['RATE_LIMIT_IP_PER_HOUR', '1,200'],
  ['RATE_LIMIT_INSTALL_PER_MINUTE', '0'],
  ['RATE_LIMIT_GLOBAL_PER_DAY', '1.5'],
  ['REDIS_URL', 'http://redis.example'],
  ['TRUSTED_PROXIES', 'true'],
])('rejects %s=%j and names the variable', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it.each(['MODEL_BASE_URL', 'MODEL_API_KEY', 'MODEL_REQUEST_OVERRIDES', 'REDIS_URL'])(
  'omits the invalid value of %s from the error',
  (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: 'a secret' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('secret') }),
    );
  },
);
