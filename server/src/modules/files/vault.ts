import { Outage } from '../../kernel/failures';
import type { Reader } from '../../kernel/handlers';
import { seal, unseal } from './sealing';

type Vault = Pick<Reader, 'ports' | 'keys' | 'company'>;
type Stored = { id: string; sha256: string };

/** Callers choose ids, so the hash is part of the name: no upload can replace the bytes of another. */
export const storeNameOf = (companyId: string, { id, sha256 }: Stored) =>
  `${companyId}/${sha256.slice(0, 2)}/${id}.${sha256}`;

function storeIsAway(cause: unknown): never {
  throw new Outage(`The file store failed: ${(cause as NodeJS.ErrnoException).code ?? 'no code'}`, { cause });
}

export function storeBytes({ ports, keys, company }: Vault, file: Stored, bytes: Uint8Array): Promise<void> {
  const name = storeNameOf(company.id, file);
  return ports.files.write(name, seal(keys.for('files'), name, bytes)).catch(storeIsAway);
}

export async function storedBytes({ ports, keys, company }: Vault, file: Stored): Promise<Buffer> {
  const name = storeNameOf(company.id, file);
  return unseal(keys.for('files'), name, await ports.files.read(name).catch(storeIsAway));
}
