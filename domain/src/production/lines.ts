import * as z from 'zod';
import { keysOf } from '../core/collections';
import { defineFields, writes } from '../core/fields';
import { code, figure, happenedAt, id, instant, name } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';

export const lineLabel = msg('Dây chuyền', 'Line');

export const lineFields = defineFields('ProductionLine', lineLabel, {
  name: msg('Tên dây chuyền', 'Line name'),
  workshop: msg('Xưởng', 'Workshop'),
  status: msg('Trạng thái', 'Status'),
});

export const lineStatusLabels = {
  running: msg('Đang chạy', 'Running'),
  idle: msg('Chờ việc', 'Idle'),
  stopped: msg('Dừng máy', 'Stopped'),
  maintenance: msg('Bảo trì', 'Maintenance'),
};
export type LineStatus = keyof typeof lineStatusLabels;
export const lineStatus = z.enum(keysOf(lineStatusLabels));

/** Time in these counts as downtime, and so needs a reason. */
export const downStatuses: LineStatus[] = ['stopped', 'maintenance'];

export const productionLine = z.object({
  id,
  name,
  workshop: name,
  status: lineStatus,
  statusReason: name.nullable(),
  /** When it took this status. */
  updatedAt: instant,
  archived: z.boolean(),
  /** Of its orders in progress, the one started last. */
  order: z.object({ id, number: code, itemName: name, unit: code, plannedQty: figure, goodQty: figure }).nullable(),
});
export type ProductionLine = z.infer<typeof productionLine>;

export const lineDraft = z.object({
  name: writes(name, lineFields.name),
  workshop: writes(name, lineFields.workshop),
  archived: z.boolean().optional(),
});

const needsReason = msg('Hãy chọn hoặc nhập lý do', 'Choose or type a reason');

export const statusChange = z
  .object({ id, status: writes(lineStatus, lineFields.status), reason: name.optional(), at: happenedAt })
  .refine(({ status, reason }) => reason || !downStatuses.includes(status), failsWith(needsReason, 'reason'));

export const statusSpell = z.object({
  id,
  status: lineStatus,
  reason: name.nullable(),
  startedAt: instant,
  endedAt: instant.nullable(),
  userName: name,
});
