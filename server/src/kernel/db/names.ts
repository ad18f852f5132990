import pg from 'pg';

/** Keys inside stored JSON pass through here too, and there is no end to those. */
const MOST_KEPT = 5000;

function remembering(rename: (name: string) => string) {
  const known = new Map<string, string>();
  return (name: string): string => {
    let renamed = known.get(name);
    if (renamed !== undefined) return renamed;
    renamed = rename(name);
    if (known.size < MOST_KEPT) known.set(name, renamed);
    return renamed;
  };
}

/** The database's name for a table or column. */
export const snakeCase = remembering((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

export const quoted = remembering((name) => pg.escapeIdentifier(snakeCase(name)));

export const camelCase = remembering((name) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));
