import { LRUCache } from 'lru-cache';

/** Each connection keeps a plan for every name, so statements whose text varies must not add names without end. */
const MAX_PREPARED = 1000;
const MAX_PREPARED_LENGTH = 8000;
/** Rare variants would otherwise use up the names of a server that runs for months. */
const PREPARED_FROM_USE = 5;

export interface Statement {
  name?: string;
  /** Every word of it, among which are the tables that it reads. */
  words: string[];
  writes: string[];
  uses: number;
}

const prepared = new Map<string, Statement>();
const recent = new LRUCache<string, Statement>({ max: 300 });

/** Tables are read off the SQL text, so that raw fragments count as much as built queries do. */
const described = (text: string): Statement => ({
  words: [...new Set(text.match(/[a-z_]+/g))],
  writes: [...text.matchAll(/\b(?:insert\s+into|delete\s+from|(?<!for |do |key )update)\s+"?(\w+)/gi)].map(
    ([, table]) => table ?? '',
  ),
  uses: 0,
});

export function statementOf(text: string): Statement {
  const statement = prepared.get(text) ?? recent.get(text) ?? described(text);
  if (statement.name || text.length > MAX_PREPARED_LENGTH) return statement;
  statement.uses += 1;
  if (statement.uses < PREPARED_FROM_USE || prepared.size >= MAX_PREPARED) recent.set(text, statement);
  else {
    statement.name = `s${prepared.size}`;
    prepared.set(text, statement);
  }
  return statement;
}
