import type { Text } from '../core/text';
import { standardAccounts, standardCategories } from '../ledger/accounts';
import { standardRoles } from './standard-roles';

const named = [...Object.values(standardRoles), ...Object.values(standardAccounts)].map(({ name }) => name);
const byEnglish = new Map([...named, ...Object.values(standardCategories)].map((name) => [name.en, name]));

/**
 * The name of a role, account or expense category, to show. Those that setup made are stored in English and
 * read in each person's language, until the company renames them.
 */
export const standardName = (name: string): Text => byEnglish.get(name) ?? { vi: name, en: name };

/** Undefined for a category that the company added, whose code is its own word for it. */
export const standardCategoryName = (code: unknown): Text | undefined =>
  Object.entries(standardCategories).find(([each]) => each === code)?.[1];
