import { manages } from '@erp/domain/core/access';
import { found, notAllowed, parse, refused } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import { archivedItem } from '@erp/domain/inventory/items';
import { bomLabel } from '@erp/domain/production/boms';
import { lineLabel } from '@erp/domain/production/lines';
import { orderDraft } from '@erp/domain/production/orders';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { archivedLine } from './change-lines';
import { lockOrderRow, openOrder } from './open-order';
import { bomsOf } from './read-boms';
import { getOrder } from './read-orders';

const m = {
  notYours: msg(
    'Chỉ người lập hoặc quản đốc mới được sửa lệnh này.',
    'Only its author or a production manager may edit this order.',
  ),
  frozen: msg('Lệnh đã bắt đầu nên không đổi được định mức.', 'This order has started, so its BOM cannot be changed.'),
  archivedBom: msg('Định mức này đã ngừng dùng. Hãy chọn định mức khác.', 'This BOM is archived. Choose another.'),
};

export const saveOrder: UseCase<'productionOrders/save'> = async (ctx, { id = newId(), ...changes }) => {
  const existing = (await lockOrderRow(ctx, id)) && (await openOrder(ctx, id));
  if (existing && existing.userId !== ctx.user.id && !ctx.may(manages('production'))) throw notAllowed(m.notYours);
  const draft = parse(orderDraft, { ...existing, ...changes });

  const [bomRow, lineRow] = await Promise.all([
    bomsOf(ctx).select('items.archived as isProductArchived').where('boms.id', '=', draft.bomId).executeTakeFirst(),
    ctx.db
      .selectFrom('productionLines')
      .select(['name', 'archived'])
      .where('id', '=', draft.lineId)
      .forShare()
      .executeTakeFirst(),
  ]);
  const [bom, line] = [found(bomRow, bomLabel), found(lineRow, lineLabel)];
  if (line.archived) throw archivedLine(line);
  if (draft.bomId !== existing?.bomId) {
    if (existing?.startedAt) throw refused('bom_frozen', m.frozen, { field: 'bomId' });
    if (bom.archived) throw refused('archived', m.archivedBom, { field: 'bomId' });
    if (bom.isProductArchived) throw archivedItem({ name: bom.itemName });
  }

  const number = existing?.number ?? (await nextNumber(ctx.db, 'productionOrder'));
  const row = { ...draft, productItemId: bom.productItemId, searchText: fold(`${number} ${bom.sku} ${bom.itemName}`) };
  if (existing) await ctx.db.updateTable('productionOrders').set(row).where('id', '=', id).execute();
  else await insertRows(ctx.db, 'productionOrders', [{ ...row, id, number, status: 'planned', userId: ctx.user.id }]);
  return getOrder(ctx, { id });
};
