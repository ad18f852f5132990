import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import { pageOfRows } from '../../kernel/db/page';
import { insertRows, newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { replaceLockDate } from '../identity/set-lock-date';

const m = {
  notOver: msg('Chỉ khóa sổ được đến hết ngày hôm qua.', 'The books can be closed only up to yesterday.'),
  needsReason: msg('Hãy ghi lý do mở lại kỳ đã khóa.', 'Give a reason for reopening a closed period.'),
};

export const setLockDate: UseCase<'lockDates/set'> = async (ctx, { lockDate, reason = null }) => {
  if (lockDate && lockDate >= ctx.today) throw refused('period_not_over', m.notOver, { field: 'lockDate' });
  const reopens = (lockDate ?? '') < ((await replaceLockDate(ctx, lockDate)) ?? '');
  if (reopens && !reason) throw refused('reason_required', m.needsReason, { field: 'reason' });
  await insertRows(ctx.db, 'lockDates', [{ id: newId(), lockDate, reopens, reason, userId: ctx.user.id, at: ctx.now }]);
  // Taken last, since every posting waits behind it, whatever locks it holds.
  await sql`select pg_advisory_xact_lock(books_lock())`.execute(ctx.db);
  return { lockDate };
};

export const listLockDates: UseCase<'lockDates/list'> = (ctx, page) =>
  pageOfRows(
    ctx.db
      .selectFrom('lockDates')
      .innerJoin('users', 'users.id', 'lockDates.userId')
      .selectAll('lockDates')
      .select('users.fullName as userName'),
    page,
    { by: ['lockDates.id'], descending: true },
  );
