import { accessSync, constants } from 'node:fs';
import { isIP } from 'node:net';
import { availableParallelism } from 'node:os';
import * as z from 'zod';
import { pushSettings } from './modules/notifications/settings';
import { StartError } from './start-error';

const startsWith = (pattern: RegExp, error: string) => z.string({ error }).regex(pattern, { error });
const wholeNumber = (min: number, max: number) =>
  z.coerce
    .number({ error: `a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

const founders = 'e-mail addresses with commas between, or *';

export const listenSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
});

export const databaseUrl = startsWith(
  /^postgres(ql)?:\/\//,
  'an address like postgres://user:password@host:5432/database',
);

const webAddress = z.url({ protocol: /^https?$/, error: 'an address that starts with https://' });

const commaList = z.string().transform((list) =>
  list
    .split(',')
    .map((entry) => entry.trim().toLowerCase())
    .filter(Boolean),
);

function isReadable(path: string): boolean {
  try {
    accessSync(path, constants.R_OK);
    return true;
  } catch {
    return false;
  }
}

const pemFile = z.string().refine(isReadable, 'the path of a PEM file that this user can read');

export const isLoopback = (host: string): boolean => /^(localhost|::1|127(\.\d+){3})$/.test(host);

const eachSetting = listenSettings.extend({
  PUBLIC_URL: webAddress.optional(),
  TLS_CERT_FILE: pemFile.optional(),
  TLS_KEY_FILE: pemFile.optional(),
  TRUSTED_PROXIES: commaList
    .refine(
      (list) => list.length && list.every((range) => isIP(range.replace(/\/\d+$/, ''))),
      'IP addresses or ranges with commas between',
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'debug, info, warn or error').default('info'),
  SENTRY_DSN: webAddress.optional(),
  APP_SENTRY_DSN: webAddress.optional(),
  SENTRY_TRACE_RATE: z.coerce.number({ error: 'a share from 0 to 1' }).min(0).max(1).default(0.01),
  DATABASE_URL: databaseUrl,
  WORKERS: wholeNumber(1, 64).default(Math.min(4, availableParallelism())),
  SECRET_KEY: z.string({ error: 'at least 32 random characters, such as "openssl rand -hex 32" prints' }).min(32),
  SMTP_URL: startsWith(/^smtps?:\/\/./, 'an address like smtps://user:password@host:465'),
  MAIL_FROM: startsWith(/\S@\S/, 'the address that sign-in codes are sent from'),
  FOUNDER_EMAILS: commaList
    .default([])
    .refine((list) => list.every((address) => address === '*' || z.email().safeParse(address).success), founders),
  FILES_DIR: z.string({ error: 'the folder where photos and documents are kept' }),
  ...pushSettings.shape,
});

export const productionSettings = eachSetting
  .refine((settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE and TLS_KEY_FILE'],
    error: 'a certificate and its key, both or neither',
  })
  .refine((settings) => isLoopback(settings.HOST) || settings.TLS_CERT_FILE || settings.TRUSTED_PROXIES, {
    path: ['TLS_CERT_FILE and TLS_KEY_FILE'],
    error: 'a certificate and its key, or TRUSTED_PROXIES to your TLS proxy: plain HTTP is served only on loopback',
  });
export type ProductionSettings = z.infer<typeof productionSettings>;

export function readSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartError(`Set ${String(issue?.path[0])} to ${issue?.message}.`);
}
