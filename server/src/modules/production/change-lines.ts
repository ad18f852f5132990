import { later, MINUTE } from '@erp/domain/core/dates';
import { instantText } from '@erp/domain/core/format';
import { found, parse, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { lineDraft, lineLabel } from '@erp/domain/production/lines';
import { reasonText } from '@erp/domain/production/reasons';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { raiseAlert } from '../notifications/notify';
import { getLine } from './read-lines';

const m = {
  archived: msg('{name} đã ngừng dùng. Hãy chọn dây chuyền khác.', '{name} is archived. Choose another line.'),
  busy: msg(
    'Hãy đóng các lệnh của dây chuyền này và chuyển nó sang Chờ việc trước khi ngừng dùng.',
    'Close this line’s orders and set it to Idle before archiving it.',
  ),
  overtaken: msg(
    'Trạng thái đã được đổi sau đó, lúc {time}. Hãy xem lại rồi đổi lại nếu cần.',
    'The status was changed after this, at {time}. Check it, and change it again if need be.',
  ),
  stopped: msg('Dừng máy: {name}', 'Line stopped: {name}'),
  where: msg('{workshop}: {reason}', '{workshop}: {reason}'),
};

/** Devices' clocks are corrected, but not to the second. */
const CLOCK_SLACK = MINUTE;

export const archivedLine = ({ name }: { name: string }) =>
  refused('archived', m.archived({ name }), { field: 'lineId' });

const lockLine = (ctx: Ctx, id: string) =>
  ctx.db
    .selectFrom('productionLines')
    .select(['name', 'workshop', 'status', 'statusReason', 'updatedAt', 'archived'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const saveLine: UseCase<'productionLines/save'> = async (ctx, { id = newId(), ...changes }) => {
  const before = (await lockLine(ctx, id)) ?? ({ status: 'idle', updatedAt: ctx.now, archived: false } as const);
  if (changes.archived) {
    const openOrders = ctx.db
      .selectFrom('productionOrders')
      .select('id')
      .where('lineId', '=', id)
      .where(sql<boolean>`is_open`);
    if (before.status !== 'idle' || (await openOrders.executeTakeFirst()))
      throw refused('line_in_use', m.busy, { field: 'archived' });
  }
  await upsertRows(ctx.db, 'productionLines', [{ id, ...before, ...parse(lineDraft, { ...before, ...changes }) }]);
  return getLine(ctx, { id });
};

export const setLineStatus: UseCase<'productionLines/setStatus'> = async (
  ctx,
  { id, status, reason = null, at = ctx.now },
) => {
  const line = found(await lockLine(ctx, id), lineLabel);
  const { name, workshop, updatedAt } = line;
  if (line.archived) throw archivedLine(line);
  if (line.status === status && line.statusReason === reason) return getLine(ctx, { id });
  if (later(at, CLOCK_SLACK) < updatedAt) {
    throw refused('status_overtaken', m.overtaken({ time: instantText(updatedAt, ctx.company.timeZone) }));
  }

  const happenedAt = at < ctx.now ? at : ctx.now;
  const startedAt = happenedAt > updatedAt ? happenedAt : updatedAt;
  await ctx.db
    .updateTable('lineSpells')
    .set({ endedAt: startedAt })
    .where('lineId', '=', id)
    .where('endedAt', 'is', null)
    .execute();
  await Promise.all([
    insertRows(ctx.db, 'lineSpells', [{ id: newId(), lineId: id, status, reason, startedAt, userId: ctx.user.id }]),
    ctx.db
      .updateTable('productionLines')
      .set({ status, statusReason: reason, updatedAt: startedAt })
      .where('id', '=', id)
      .execute(),
  ]);
  if (status === 'stopped' && line.status !== 'stopped') {
    const body = m.where({ workshop, reason: reasonText(reason ?? '') });
    await raiseAlert(ctx, 'production', { title: m.stopped({ name }), body, refType: 'productionLine', refId: id });
  }
  return getLine(ctx, { id });
};
