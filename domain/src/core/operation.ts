import type * as z from 'zod';
import type { Access } from './access';
import { nothing } from './schemas';
import type { Text } from './text';

interface Declaration {
  /** Names the operation in the audit trail, the outbox and the API description. */
  title: Text;
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
}

interface Query extends Declaration {
  /** The result depends on the company and the input alone, so subscribers can share one run. */
  sameForEveryone?: true;
}

interface Command extends Declaration {
  /** The app sends it through the outbox, so it works offline. */
  queued?: true;
  /** The body is a file of at most this many bytes, and the input comes from the query string. */
  uploadLimit?: number;
}

export interface Operation extends Query, Command {
  kind: 'query' | 'command' | 'download';
}

export const query = <Declared extends Query>(declared: Declared) => ({ ...declared, kind: 'query' as const });

export const command = <Declared extends Command>(declared: Declared) => ({ ...declared, kind: 'command' as const });

/** Answers with a file: a PDF, a workbook, a photo. */
export const download = <Declared extends Omit<Declaration, 'output'>>(declared: Declared) => ({
  ...declared,
  output: nothing,
  kind: 'download' as const,
});
