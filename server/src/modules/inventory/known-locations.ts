import { indexById } from '@erp/domain/core/collections';
import { LRUCache } from 'lru-cache';
import type { CompanyCtx } from '../../kernel/context';

/** The first that was made comes first. */
export type Locations = ReadonlyMap<string, { id: string; warehouseId: string }>;

/** A location is never removed and never changes its warehouse, so these can only be incomplete. */
const byCompany = new LRUCache<string, Locations>({ maxSize: 100_000, sizeCalculation: ({ size }) => size + 1 });

/** The company's locations, among them each of these that exists. */
export async function locationsWith(ctx: CompanyCtx, ids: readonly (string | undefined)[]): Promise<Locations> {
  const known = byCompany.get(ctx.company.id);
  if (known?.size && ids.every((id) => !id || known.has(id))) return known;
  const all = indexById(await ctx.db.selectFrom('locations').select(['id', 'warehouseId']).orderBy('seq').execute());
  byCompany.set(ctx.company.id, all);
  return all;
}
