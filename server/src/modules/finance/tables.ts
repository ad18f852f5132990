import type { Generated } from 'kysely';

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
    };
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
