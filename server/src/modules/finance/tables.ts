import type { Generated } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    invoices: {
      id: string;
      kind: 'receivable' | 'payable';
      partyId: string;
      number: string;
      date: string;
      dueDate: string;
      amount: number;
      vat: number;
      paidAmount: Generated<number>;
      status: 'draft' | 'pending' | 'approved' | 'partial' | 'paid';
      orderId: string | null;
      createdAt: string;
    };
  }
}
