import type { Customer, PartyKind } from '@erp/domain/parties/entities';

export type Party = Required<Customer> & { kind: PartyKind };

declare module '../../kernel/db/tables' {
  interface Tables {
    parties: Party & { searchText: string };
  }
}
