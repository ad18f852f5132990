import type { RecordType } from '@erp/domain/core/records';
import type { Item } from '@erp/domain/inventory/items';
import type { MoveType, Purpose } from '@erp/domain/inventory/stock';
import type { Generated, GeneratedAlways } from 'kysely';

export type ItemRecord = Required<Omit<Item, 'onHand' | 'available' | 'lowStock'>>;

declare module '../../kernel/db/tables' {
  interface Tables {
    warehouses: { id: string; name: string };
    locations: { id: string; seq: GeneratedAlways<number>; warehouseId: string; code: string };
    items: ItemRecord & { searchText: string };
    settledReceipts: { moveId: string; sourceId: string };
    expiryAlerts: { date: string };
    itemCodes: { code: string; itemId: string };
    itemStock: {
      itemId: string;
      onHand: Generated<string>;
      value: Generated<number>;
      reserved: Generated<string>;
      low: boolean;
      totalIn: Generated<string>;
      totalInValue: Generated<string>;
      firstMoved: string | null;
      lastMoved: string | null;
    };
    stockLots: {
      id: string;
      itemId: string;
      locationId: string;
      lotNo: string | null;
      serialNo: string | null;
      expiry: string | null;
      qty: string;
      countedAt: string | null;
    };
    stockVouchers: {
      id: string;
      seq: GeneratedAlways<number>;
      number: string;
      shortNumber: GeneratedAlways<string>;
      person: string | null;
      type: MoveType;
      purpose: Purpose;
      partyId: string | null;
      sourceType: RecordType | null;
      sourceId: string | null;
      reversesId: string | null;
      note: string | null;
      userId: string;
      at: string;
      date: string;
    };
    stockMoves: {
      id: string;
      seq: GeneratedAlways<number>;
      voucherId: string;
      type: MoveType;
      itemId: string;
      lotId: string | null;
      qty: string;
      value: number;
      onHandAfter: string;
      valueAfter: number;
      totalIn: string;
      totalInValue: string;
      originId: string | null;
      originValue: number | null;
      countedQty: string | null;
      overrideReason: string | null;
      userId: string;
      clientId: string | null;
      at: string;
      date: string;
    };
  }
}
