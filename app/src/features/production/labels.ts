import { MINUTE } from '@erp/domain/core/dates';
import { numberText, quantityText } from '@erp/domain/core/format';
import { msg, type Text } from '@erp/domain/core/text';
import { lineStatusLabels, type LineStatus } from '@erp/domain/production/lines';
import { isOpen, orderStatusLabels, type ProductionOrderRow } from '@erp/domain/production/orders';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { match } from 'ts-pattern';
import type { Status } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

export const productionWords = {
  newOrder: msg('Lập lệnh sản xuất', 'New production order'),
  addBom: msg('Thêm định mức', 'Add a BOM'),
  addLine: msg('Thêm dây chuyền', 'Add line'),
  scrapRate: msg('Tỷ lệ phế phẩm', 'Scrap rate'),
  overLoss: msg('Vượt định mức', 'Over allowance'),
  allows: msg('Cho phép {rate}', '{rate} allowed'),
  reason: msg('Lý do', 'Reason'),
  byLine: msg('Theo dây chuyền', 'By line'),
  byReason: msg('Theo lý do', 'By reason'),
};

const m = {
  overdue: msg('Trễ hạn', 'Overdue'),
  progress: msg('{done} / {planned}', '{done} / {planned}'),
  minutes: msg('{minutes} phút', '{minutes} min'),
  hours: msg('{hours} giờ {minutes} phút', '{hours} h {minutes} min'),
  days: msg('{days} ngày {hours} giờ', '{days} d {hours} h'),
};

export const queuedOnOrders = [
  'productionOrders/record',
  'productionOrders/issueMaterials',
  'productionOrders/returnMaterials',
] as const;

export const lineLooks: Record<LineStatus, Required<Status>> = {
  running: { tone: 'good', icon: CirclePlay, label: lineStatusLabels.running },
  idle: { tone: 'quiet', icon: CirclePause, label: lineStatusLabels.idle },
  stopped: { tone: 'bad', icon: OctagonX, label: lineStatusLabels.stopped },
  maintenance: { tone: 'warning', icon: Wrench, label: lineStatusLabels.maintenance },
};

export function orderStatusOf(order: ProductionOrderRow, today: string): Status {
  if (isOpen(order) && order.dueDate && order.dueDate < today) return { tone: 'bad', label: m.overdue };
  const tone = match(order.status)
    .returnType<Tone>()
    .with('in_progress', () => 'accent')
    .with('done', () => 'good')
    .with('planned', 'cancelled', () => 'quiet')
    .exhaustive();
  return { tone, label: orderStatusLabels[order.status] };
}

export const outOf = (done: string, planned: string, unit: string): Text =>
  m.progress({ done: numberText(done), planned: quantityText(planned, unit) });

/** For drawing a bar, and nothing else. */
export const fractionOf = (part: string | number, whole: string | number): number =>
  Number(whole) ? Math.min(Number(part) / Number(whole), 1) : 0;

export function durationText(total: number): Text {
  const [days, hours, minutes] = [Math.floor(total / 1440), Math.floor(total / 60), total % 60];
  if (days > 1) return m.days({ days, hours: hours % 24 });
  return hours ? m.hours({ hours, minutes }) : m.minutes({ minutes });
}

export const timeBetween = (from: string, to: string): Text =>
  durationText(Math.max(Math.floor((Date.parse(to) - Date.parse(from)) / MINUTE), 0));
