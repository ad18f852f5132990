import { availableParallelism } from 'node:os';
import * as z from 'zod';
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

export const productionSettings = listenSettings.extend({
  DATABASE_URL: databaseUrl,
  WORKERS: wholeNumber(1, 64).default(Math.min(4, availableParallelism())),
  SECRET_KEY: z.string({ error: 'at least 32 random characters, such as "openssl rand -hex 32" prints' }).min(32),
  SMTP_URL: startsWith(/^smtps?:\/\/./, 'an address like smtps://user:password@host:465'),
  MAIL_FROM: startsWith(/\S@\S/, 'the address that sign-in codes are sent from'),
  FOUNDER_EMAILS: z
    .string()
    .default('')
    .transform((list) =>
      list
        .split(',')
        .map((address) => address.trim().toLowerCase())
        .filter(Boolean),
    )
    .refine((list) => list.every((address) => address === '*' || z.email().safeParse(address).success), founders),
  FILES_DIR: z.string({ error: 'the folder where photos and documents are kept' }),
});
export type ProductionSettings = z.infer<typeof productionSettings>;

export function readSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartError(`Set ${String(issue?.path[0])} to ${issue?.message}.`);
}
