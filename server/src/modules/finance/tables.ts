import type { ApprovalStatus } from '@erp/domain/approvals/entities';
import type { DebtKind } from '@erp/domain/finance/debts';
import type { InvoiceLine, InvoiceRow, InvoiceStatus, ReceiptChoice } from '@erp/domain/finance/invoices';
import type { PaymentRow } from '@erp/domain/finance/payments';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../kernel/db/tables';

export type InvoiceRecord = Selectable<Tables['invoices']>;
export type PaymentRecord = Tables['payments'];

declare module '../../kernel/db/tables' {
  interface Tables {
    staffDebts: {
      id: string;
      type: 'spend' | 'expense';
      number: string;
      userId: string;
      category: string;
      date: string;
      amount: number;
      paid: Generated<number>;
      billed: Generated<number>;
      passedOn: Generated<number>;
      closed: Generated<number>;
      unpaid: GeneratedAlways<number>;
    };
    invoices: {
      id: string;
      kind: DebtKind;
      origin: InvoiceRow['origin'];
      partyId: string;
      series: string | null;
      number: string;
      legalNumber: string | null;
      date: string;
      dueDate: string;
      amount: number;
      vat: number;
      paidAmount: Generated<number>;
      status: InvoiceStatus;
      category: string | null;
      note: string | null;
      lines: Generated<InvoiceLine[]>;
      receipts: Generated<ReceiptChoice[]>;
      awaited: Generated<number>;
      requestId: string | null;
      replaced: Generated<number>;
      orderId: string | null;
      voucherId: string | null;
      approvalId: string | null;
      reversed: Generated<boolean>;
      postedOn: string | null;
      settledOn: string | null;
      reopenedOn: string | null;
      openUntil: GeneratedAlways<string | null>;
      userId: string;
      createdAt: string;
    };
    payments: Pick<PaymentRow, 'id' | 'number' | 'kind' | 'type' | 'direction' | 'date'> & {
      partyId: string | null;
      requestId: string | null;
      orderId: string | null;
      voucherId: string | null;
      account: string | null;
      toAccount: string | null;
      amount: number;
      vat: number;
      unused: number;
      note: string | null;
      postedOn: string;
      reversedOn: string | null;
      reversalReason: string | null;
      userId: string;
      createdAt: string;
    };
    settlements: {
      id: string;
      paymentId: string;
      invoiceId: string | null;
      refundId: string | null;
      amount: number;
      date: string;
    };
    billedReceipts: { id: string; sourceId: string; moveId: string; qty: string; amount: number; difference: number };
    openPurchases: { voucherId: string; partyId: string | null; date: string };
    budgets: {
      id: string;
      category: string;
      period: string;
      amount: number;
      note: string | null;
      status: ApprovalStatus;
      replaced: Generated<boolean>;
      approvalId: string;
      userId: string;
      createdAt: string;
    };
  }
}
