import type { RecordType } from '@erp/domain/core/records';
import type { Account } from '@erp/domain/ledger/accounts';
import type { LedgerView } from '@erp/domain/ledger/journal';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    accounts: Account;
    lockDates: {
      id: string;
      lockDate: string | null;
      reopens: boolean;
      reason: string | null;
      userId: string;
      at: string;
    };
    expenseCategories: { id: string; code: string; name: string; archived: Generated<boolean> };
    journalEntries: {
      id: string;
      date: string;
      sourceType: RecordType;
      sourceId: string;
      reference: string;
      memo: string | null;
      searchText: string | null;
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
      view: GeneratedAlways<LedgerView | null>;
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
