import type { Component } from '@erp/domain/production/boms';
import type { LineStatus, ProductionLine } from '@erp/domain/production/lines';
import type { OrderStatus } from '@erp/domain/production/orders';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    productionLines: Omit<ProductionLine, 'order'>;
    lineSpells: {
      id: string;
      lineId: string;
      status: LineStatus;
      reason: string | null;
      startedAt: string;
      endedAt: string | null;
      userId: string;
    };
    boms: {
      id: string;
      productItemId: string;
      name: string | null;
      shelfLifeDays: number | null;
      archived: boolean;
      itemName: GeneratedAlways<string>;
    };
    bomLines: Component & { bomId: string; lineNo: number };
    productionOrders: {
      id: string;
      seq: GeneratedAlways<number>;
      number: string;
      lineId: string;
      bomId: string;
      productItemId: string;
      status: OrderStatus;
      isOpen: GeneratedAlways<boolean>;
      components: Component[] | null;
      plannedQty: string;
      goodQty: Generated<string>;
      scrapQty: Generated<string>;
      overLoss: Generated<boolean>;
      dueDate: string | null;
      overdueSince: string | null;
      note: string | null;
      searchText: string;
      userId: string;
      startedAt: string | null;
    };
    productionEntries: {
      id: string;
      orderId: string;
      lineId: string;
      productItemId: string;
      goodQty: string;
      scrapQty: string;
      scrapValue: number;
      reason: string | null;
      lotNo: string | null;
      voucherId: string | null;
      reversesId: string | null;
      userId: string;
      at: string;
      date: string;
    };
  }
}
