import { daysBetween } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { invoiceStatusLabels, type InvoiceRow } from '@erp/domain/finance/invoices';
import { match } from 'ts-pattern';
import type { Status } from '../../../ui/badge';
import { ledgerWords } from '../../ledger/routes';

const m = { late: msg('Quá {count} ngày', '{count} days late', '1 day late'), today: msg('Đến hạn', 'Due today') };

export function invoiceStatusOf(
  { status, reversed, dueDate }: Pick<InvoiceRow, 'status' | 'reversed' | 'dueDate'>,
  today: string,
): Status {
  const label = invoiceStatusLabels[status];
  const count = daysBetween(dueDate, today);
  return match<typeof status, Status>(status)
    .with('draft', () => ({ tone: 'quiet', label }))
    .with('pending', () => ({ tone: 'warning', label }))
    .with('approved', 'partial', () =>
      count < 0
        ? { tone: 'accent', label }
        : count
          ? { tone: 'bad', label: m.late({ count }) }
          : { tone: 'warning', label: m.today },
    )
    .with('paid', () => (reversed ? { tone: 'quiet', label: ledgerWords.reversed } : { tone: 'good', label }))
    .exhaustive();
}
