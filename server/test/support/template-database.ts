import { databaseNameOf, dropDatabase } from '../../dev/databases';
import { migrate } from '../../src/kernel/db/migrate';
import { newTestDatabase } from './databases';

/** Migrates once. Each test file then gets a copy. */
export default async function setUp(project) {
  const url = await newTestDatabase();
  await migrate(url);
  project.provide('template', databaseNameOf(url));
  return async () => void (await dropDatabase(url));
}
