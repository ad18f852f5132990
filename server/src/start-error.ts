/** Stops the start. Its message is one line that says what to do. */
export class StartError extends Error {}

function adviceFor(error: Error & { code?: string; address?: string; port?: number }): string | undefined {
  if (error instanceof StartError) return error.message;
  if (error.code === 'EADDRINUSE') return `Port ${error.port} is in use. Stop what is using it, or set PORT.`;
  if (error.code === 'EADDRNOTAVAIL') return `This machine has no address ${error.address}. Correct HOST.`;
  if (error.code?.startsWith('ERR_OSSL'))
    return `A certificate or key cannot be used (${error.message}). Check TLS_CERT_FILE and TLS_KEY_FILE.`;
  if (error.code === '28P01' || /password must be/.test(error.message)) {
    return 'PostgreSQL wants the right password. Set DATABASE_URL=postgres://user:password@host:5432/database.';
  }
  if (error.code === '28000') {
    return `PostgreSQL refused the user (${error.message}). Make one with "createuser --createdb --createrole NAME", or name another in DATABASE_URL.`;
  }
  if (error.code === '3D000')
    return `PostgreSQL says ${error.message}. Make it with "createdb", or correct DATABASE_URL.`;
  if (error.code === '42501') {
    return `PostgreSQL says ${error.message}. The user in DATABASE_URL must own the database and have CREATEROLE; dev and tests need CREATEDB too.`;
  }
  const unreachable = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EHOSTUNREACH)$/.test(error.code ?? '');
  if (unreachable || /\.s\.PGSQL|connection timeout|timeout expired/i.test(error.message)) {
    return `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or correct DATABASE_URL.`;
  }
  return undefined;
}

/** What to do about a failed start or, for a failure that nobody foresaw, its stack. */
export const problemText = (error: unknown): string =>
  (error instanceof Error && (adviceFor(error) ?? error.stack)) || String(error);

export function exitWithAdvice(error: unknown): never {
  console.error(problemText(error));
  process.exit(1);
}
