import { existsSync } from 'node:fs';
import path from 'node:path';

import { formatSchemaError } from '@forthright/core';
import { z } from 'zod';

import { parseJson } from './parsing';

const ENV_FILE_PATH = path.join(__dirname, '..', '.env');
const URL_CREDENTIALS_PATTERN = /^\w+:\/\/[^/]*@/;

const limitSchema = z.coerce.number().int().positive();

const requestOverridesSchema = z
  .string()
  .transform(parseJson)
  .pipe(z.record(z.string(), z.unknown(), 'expected a JSON object'))
  .refine((overrides) => !('messages' in overrides), 'expected no "messages" field')
  .refine((overrides) => !overrides.stream, 'expected "stream" to be absent or false');

const trustedProxiesSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP address or a CIDR range')));

const environmentSchema = z.object({
  MODEL_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
    .refine((url) => !url.includes('/chat/completions'), 'expected the URL to end before /chat/completions')
    .refine((url) => !URL_CREDENTIALS_PATTERN.test(url), 'expected no credentials in the URL; use MODEL_API_KEY'),
  MODEL_NAME: z.string('expected the name of a model'),
  MODEL_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'expected printable ASCII without spaces')
    .optional(),
  MODEL_REQUEST_OVERRIDES: requestOverridesSchema.default({}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_IP_PER_HOUR: limitSchema.default(1200),
  RATE_LIMIT_INSTALL_PER_MINUTE: limitSchema.default(30),
  RATE_LIMIT_GLOBAL_PER_DAY: limitSchema.default(200_000),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'expected a redis or rediss URL' }).optional(),
  TRUSTED_PROXIES: trustedProxiesSchema.optional(),
});
export type RelayConfig = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. The error names the invalid variable and never quotes its value. */
export function parseConfig(environment: Record<string, string | undefined>): RelayConfig {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`${formatSchemaError(result.error)} (see relay/.env.example)`);
  return result.data;
}

/** Reads the process environment, after adding the variables of relay/.env that it lacks. */
export function loadConfig(): RelayConfig {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return parseConfig(process.env);
}
