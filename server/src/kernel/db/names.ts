import { remembering } from '@erp/domain/core/remembering';
import pg from 'pg';

/** The database's name for a table or column. */
export const snakeCase = remembering((name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

export const quoted = remembering((name: string) => pg.escapeIdentifier(snakeCase(name)));

export const camelCase = remembering((name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
);
