/** Each connection keeps a plan for every name, so statements whose text varies must not add names without end. */
const MAX_PREPARED = 1000;
const MAX_PREPARED_LENGTH = 8000;

export interface Statement {
  name?: string;
  /** Every word of it, among which are the tables that it reads. */
  words: string[];
  writes: string[];
}

const statements = new Map<string, Statement>();

/** Tables are read off the SQL text, so that raw fragments count as much as built queries do. */
export function statementOf(text: string): Statement {
  const known = statements.get(text);
  if (known) return known;
  const statement: Statement = {
    words: [...new Set(text.match(/[a-z_]+/g))],
    writes: [...text.matchAll(/\b(?:insert\s+into|delete\s+from|(?<!for |do |key )update)\s+"?(\w+)/gi)].map(
      ([, table]) => table ?? '',
    ),
  };
  if (statements.size < MAX_PREPARED && text.length <= MAX_PREPARED_LENGTH && !text.startsWith('do ')) {
    statement.name = `s${statements.size}`;
    statements.set(text, statement);
  }
  return statement;
}
