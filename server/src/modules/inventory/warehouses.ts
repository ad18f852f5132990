import { found, parse, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { locationDraft, locationLabel, warehouseDraft, warehouseLabel } from '@erp/domain/inventory/stock';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { newId, upsertRows } from '../../kernel/db/rows';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

const m = {
  codeTaken: msg(
    'Kho này đã có vị trí mang mã đó. Hãy nhập mã khác.',
    'This warehouse already has a location with that code. Enter another.',
  ),
  moved: msg(
    'Không chuyển được vị trí sang kho khác. Hãy tạo vị trí mới rồi chuyển hàng sang.',
    'A location cannot move to another warehouse. Add one there and transfer the stock.',
  ),
};

export const locationsOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('locations')
    .innerJoin('warehouses', 'warehouses.id', 'locations.warehouseId')
    .select(['locations.id', 'locations.warehouseId', 'warehouses.name as warehouseName', 'locations.code']);

export const listWarehouses: UseCase<'warehouses/list'> = (ctx, input) =>
  pageOfRows(
    ctx.db
      .selectFrom('warehouses')
      .select(['id', 'name'])
      .select(sql<number>`(select count(*) from locations where warehouse_id = warehouses.id)`.as('locationCount'))
      .where(foldsToWords(['name'], input.search)),
    input,
    { by: ['name', 'id'] },
  );

export const getWarehouse: UseCase<'warehouses/get'> = async (ctx, { id }) =>
  found(
    await ctx.db.selectFrom('warehouses').select(['id', 'name']).where('id', '=', id).executeTakeFirst(),
    warehouseLabel,
  );

export const getLocation: UseCase<'locations/get'> = async (ctx, { id }) =>
  found(await locationsOf(ctx).where('locations.id', '=', id).executeTakeFirst(), locationLabel);

export const listLocations: UseCase<'locations/list'> = (ctx, { warehouseId, ...input }) => {
  const matching = locationsOf(ctx)
    .where(foldsToWords(['warehouses.name', 'locations.code'], input.search))
    .where((eb) => eb.and({ warehouseId }));
  return pageOfRows(matching, input, { by: ['locations.seq'] });
};

export const saveWarehouse: UseCase<'warehouses/save'> = async (ctx, { id = newId(), ...changes }) => {
  const existing = await ctx.db.selectFrom('warehouses').select('name').where('id', '=', id).executeTakeFirst();
  const warehouse = { id, ...parse(warehouseDraft, { ...existing, ...changes }) };
  await upsertRows(ctx.db, 'warehouses', [warehouse]);
  return warehouse;
};

export const saveLocation: UseCase<'locations/save'> = async (ctx, { id = newId(), ...changes }) => {
  const saved = locationsOf(ctx).where('locations.id', '=', id);
  const existing = await saved.executeTakeFirst();
  const location = { id, ...parse(locationDraft, { ...existing, ...changes }) };
  if (existing && existing.warehouseId !== location.warehouseId)
    throw refused('location_moved', m.moved, { field: 'warehouseId' });
  ctx.db.refuseViolations({ locations_code: () => refused('code_taken', m.codeTaken, { field: 'code' }) });
  await upsertRows(ctx.db, 'locations', [location]);
  return saved.executeTakeFirstOrThrow();
};
