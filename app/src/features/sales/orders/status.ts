import { msg } from '@erp/domain/core/text';
import { orderStatusLabels, type OrderRow } from '@erp/domain/sales/orders';
import { match } from 'ts-pattern';
import type { Status } from '../../../ui/badge';

const m = { delivered: msg('Đã giao', 'Delivered'), flagged: msg('Lệch giá báo', 'Total changed') };

export const orderStatusOf = ({
  status,
  delivered,
  flagged,
}: Pick<OrderRow, 'status' | 'delivered' | 'flagged'>): Status =>
  match<typeof status, Status>(status)
    .with('submitted', () =>
      flagged ? { tone: 'bad', label: m.flagged } : { tone: 'warning', label: orderStatusLabels.submitted },
    )
    .with('confirmed', () =>
      delivered ? { tone: 'good', label: m.delivered } : { tone: 'accent', label: orderStatusLabels.confirmed },
    )
    .with('draft', 'cancelled', () => ({ tone: 'quiet', label: orderStatusLabels[status] }))
    .exhaustive();
