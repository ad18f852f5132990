import { groupBy, unique } from '@erp/domain/core/collections';
import type { Field } from '@erp/domain/core/fields';
import type { Text } from '@erp/domain/core/text';
import type { Alert } from '@erp/domain/identity/roles';
import type { NotificationKind } from '@erp/domain/notifications/kinds';
import type { RecordType } from '@erp/domain/core/records';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';
import { activeStaff, administratorIds } from '../identity/administrators';
import { queuePushes } from './push';

export interface Notice {
  title: Text;
  /** May show on a lock screen, so it holds no amount and nothing that a field rule can hide. */
  body: Text;
  /** Replaces `body` in the inbox, for readers who may see all that it reveals. */
  detail?: { text: Text; reveals: Field[] };
  /** Asks the phone to show it even in a focus mode. */
  urgent?: boolean;
  refType: RecordType;
  refId: string;
}

export async function notify(
  ctx: CompanyCtx,
  userIds: readonly string[],
  kind: NotificationKind,
  ...notices: Notice[]
): Promise<void> {
  const rows = notices.flatMap(({ detail, ...notice }) =>
    unique(userIds).map((userId) => ({
      ...notice,
      id: newId(),
      userId,
      kind,
      detail: detail
        ? { text: detail.text, reveals: detail.reveals.map(({ entity, field }) => ({ entity, field })) }
        : null,
      createdAt: ctx.now,
    })),
  );
  if (!rows.length) return;
  await Promise.all([
    insertRows(
      ctx.dbAbout(userIds),
      'notifications',
      rows.map(({ urgent, ...row }) => row),
    ),
    queuePushes(
      ctx,
      kind,
      groupBy(rows, (row) => row.userId),
    ),
  ]);
}

/** Tells everyone whose role holds the alert or, when nobody active does, the administrators. */
export async function raiseAlert(ctx: CompanyCtx, alert: Alert, ...notices: Notice[]): Promise<void> {
  if (!notices.length) return;
  const holders = await activeStaff(ctx)
    .select('users.id')
    .where(sql<boolean>`${alert} = any(roles.alerts)`)
    .execute();
  await notify(
    ctx,
    holders.length ? holders.map((holder) => holder.id) : await administratorIds(ctx),
    alert,
    ...notices,
  );
}
