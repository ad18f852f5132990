import { randomBytes } from 'node:crypto';
import { createDatabase, localDatabaseUrl, withDatabase } from '../../dev/databases';

/** A database of its own on the local server, empty or copied from a template. */
export async function newTestDatabase(template?: string) {
  const url = withDatabase(localDatabaseUrl(), `erp_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url, template);
  return url;
}
