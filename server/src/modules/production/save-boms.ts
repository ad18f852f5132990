import type { Input } from '@erp/domain/contract';
import { groupBy, indexById, unique } from '@erp/domain/core/collections';
import { found, parse, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { archivedItem, itemLabel } from '@erp/domain/inventory/items';
import { bomDraft } from '@erp/domain/production/boms';
import { findCycle } from '@erp/domain/production/find-cycle';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf, insertRows, newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { getBom } from './read-boms';

const m = {
  cycle: msg(
    'Một sản phẩm không thể chứa chính nó: {path}. Hãy bỏ một thành phần trong chuỗi này.',
    'A product cannot contain itself: {path}. Remove one of these links.',
  ),
  otherProduct: msg(
    'Không đổi được sản phẩm của định mức. Hãy tạo định mức mới.',
    'A BOM’s product cannot be changed. Add a new BOM.',
  ),
};

const MAX_NAMED = 20;

const itemsWithIds = async (ctx: Ctx, ids: string[]) =>
  indexById(await ctx.db.selectFrom('items').select(['id', 'name', 'archived']).where('id', '=', anyOf(ids)).execute());

async function refuseCycles(ctx: Ctx, productIds: string[]) {
  // `offset 0` keeps each step a look-up by index.
  const partsOf = (product: string) => sql`lateral (
    select item_id from (select id from boms where product_item_id = ${sql.ref(product)} and not archived offset 0) bom,
      lateral (select item_id from bom_lines where bom_id = bom.id offset 0) line) part`;
  const { rows } = await sql<{ product: string; part: string }>`
    with recursive links (product, part) as (
      select saved.id, part.item_id from unnest(${productIds}::uuid[]) saved (id), ${partsOf('saved.id')}
      union select links.part, part.item_id from links, ${partsOf('links.part')}
    ) select product, part from links`.execute(ctx.db);
  const links = groupBy(rows, (link) => link.product);
  const cycle = findCycle(productIds, (id) => (links.get(id) ?? []).map((link) => link.part));
  if (!cycle) return;

  const items = await itemsWithIds(ctx, cycle.slice(0, MAX_NAMED));
  const path = cycle.slice(0, MAX_NAMED + 1).map((id) => items.get(id)?.name ?? '…');
  throw refused('bom_cycle', m.cycle({ path: path.join(' → ') }), { field: 'lines' });
}

/** `lines`, when sent, replaces them all. A product may have several BOMs. */
export async function saveBoms(ctx: Ctx, drafts: readonly Input<'boms/save'>[]): Promise<void> {
  // Two edits that are each sound could close a cycle between them, so a company's BOMs are saved in turns.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`boms ${ctx.company.id}`}, 0))`.execute(ctx.db);
  const sentIds = anyOf(drafts.flatMap((draft) => draft.id ?? []));
  const [headers, oldLines] = await Promise.all([
    ctx.db.selectFrom('boms').selectAll().where('id', '=', sentIds).execute(),
    ctx.db.deleteFrom('bomLines').where('bomId', '=', sentIds).returningAll().execute(),
  ]);
  const before = indexById(headers);
  const linesBefore = groupBy(
    oldLines.sort((a, b) => a.lineNo - b.lineNo),
    (line) => line.bomId,
  );

  const boms = drafts.map(({ id = newId(), ...changes }) => {
    const existing = before.get(id);
    const bom = parse(bomDraft, { ...existing, lines: linesBefore.get(id), ...changes });
    if (existing && existing.productItemId !== bom.productItemId)
      throw refused('other_product', m.otherProduct, { field: 'productItemId' });
    return { id, name: null, shelfLifeDays: null, archived: false, ...bom };
  });
  const lines = boms.flatMap((bom) =>
    bom.lines.map(({ lossPct = '0', ...line }, lineNo) => ({ ...line, lossPct, lineNo, bomId: bom.id })),
  );

  const productIds = unique(boms.map((bom) => bom.productItemId));
  const usedBefore = new Set([...headers.map((bom) => bom.productItemId), ...oldLines.map((line) => line.itemId)]);
  const added = unique([...productIds, ...lines.map((line) => line.itemId)]).filter((id) => !usedBefore.has(id));
  const items = await itemsWithIds(ctx, added);
  const archived = added.map((id) => found(items.get(id), itemLabel)).find((item) => item.archived);
  if (archived) throw archivedItem(archived);

  await upsertRows(
    ctx.db,
    'boms',
    boms.map(({ lines: _lines, ...bom }) => bom),
  );
  await insertRows(ctx.db, 'bomLines', lines);
  await refuseCycles(ctx, productIds);
}

export const saveBom: UseCase<'boms/save'> = async (ctx, { id = newId(), ...draft }) => {
  await saveBoms(ctx, [{ id, ...draft }]);
  return getBom(ctx, { id });
};
