import { approvalStatusLabels } from '@erp/domain/approvals/entities';
import { punchKindLabels, resultLabels } from '@erp/domain/attendance/punches';
import { shiftStateLabels } from '@erp/domain/attendance/shifts';
import { siteMethodLabels } from '@erp/domain/attendance/sites';
import { presenceLabels } from '@erp/domain/attendance/timesheet';
import { dayKindLabels } from '@erp/domain/calendar/work-calendar';
import { msg, type Text } from '@erp/domain/core/text';
import { debtLabels } from '@erp/domain/finance/debts';
import { invoiceLabel, paymentLabel } from '@erp/domain/finance/fields';
import { invoiceStatusLabels } from '@erp/domain/finance/invoices';
import { paymentTitle, type PaymentRow } from '@erp/domain/finance/payments';
import { alertLabels, approvalTypeLabels, moduleLabels } from '@erp/domain/identity/roles';
import { trackingLabels } from '@erp/domain/inventory/items';
import { moveTypeLabels, purposes } from '@erp/domain/inventory/stock';
import { accountKindLabels } from '@erp/domain/ledger/accounts';
import { ledgerViewLabels } from '@erp/domain/ledger/journal';
import { lineStatusLabels } from '@erp/domain/production/lines';
import { orderStatusLabels as productionStatusLabels } from '@erp/domain/production/orders';
import { leaveTypeLabels } from '@erp/domain/requests/leave';
import { appointmentStatusLabels } from '@erp/domain/sales/appointments';
import { orderLabel } from '@erp/domain/sales/fields';
import { stageLabels } from '@erp/domain/sales/opportunities';
import { orderStatusLabels } from '@erp/domain/sales/orders';
import { shipmentLabels } from '@erp/domain/sales/shipments';

const titleOf = (type: PaymentRow['type']) => paymentTitle({ kind: 'receivable', type });

const vocabularies: Record<string, Text>[] = [
  accountKindLabels,
  alertLabels,
  appointmentStatusLabels,
  approvalStatusLabels,
  approvalTypeLabels,
  dayKindLabels,
  debtLabels,
  invoiceStatusLabels,
  leaveTypeLabels,
  ledgerViewLabels,
  lineStatusLabels,
  moduleLabels,
  moveTypeLabels,
  orderStatusLabels,
  presenceLabels,
  productionStatusLabels,
  punchKindLabels,
  resultLabels,
  shiftStateLabels,
  shipmentLabels,
  siteMethodLabels,
  stageLabels,
  trackingLabels,
  Object.fromEntries(Object.entries(purposes).map(([purpose, { label }]) => [purpose, label])),
  { payment: paymentLabel, refund: titleOf('refund'), creditNote: titleOf('creditNote'), advance: titleOf('advance') },
  { order: orderLabel, invoice: invoiceLabel, payment: paymentLabel },
  {
    manual: msg('Nhập tay', 'Entered by hand'),
    delivery: purposes.sale.label,
    opening: msg('Nợ đầu kỳ', 'Opening debt'),
  },
];

const smallestFirst = vocabularies.toSorted((a, b) => Object.keys(a).length - Object.keys(b).length);

/** The words for an enum: those of the smallest vocabulary that has all of its values. */
export const labelsFor = (values: readonly string[]) =>
  smallestFirst.find((labels) => values.every((value) => Object.hasOwn(labels, value)));
