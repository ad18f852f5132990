import type { RecordType } from '@erp/domain/core/records';
import type { AccountKind } from '@erp/domain/ledger/accounts';
import type { Generated } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    accounts: { key: string; code: string; name: string; kind: AccountKind };
    expenseCategories: { id: string; code: string; name: string; archived: Generated<boolean> };
    journalEntries: {
      id: string;
      date: string;
      sourceType: RecordType;
      sourceId: string;
      reference: string;
      memo: string | null;
      reversesId: string | null;
      userId: string;
      createdAt: string;
    };
    journalLines: {
      entryId: string;
      lineNo: number;
      date: string;
      account: string;
      amount: number;
      category: string;
      partyId: string | null;
    };
    ledgerTotals: {
      span: 'day' | 'month';
      start: string;
      account: string;
      category: string;
      debit: number;
      credit: number;
    };
  }
}
