import type { Appointment } from '@erp/domain/sales/appointments';
import type { Opportunity } from '@erp/domain/sales/opportunities';
import type { OrderRow } from '@erp/domain/sales/orders';
import type { DiscountPolicy } from '@erp/domain/sales/policies';
import type { ShipmentType } from '@erp/domain/sales/shares';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../kernel/db/tables';

type Stored<Row> = Required<Omit<Row, 'customerName' | 'ownerName' | 'flagged'>>;

export type OrderLine = Selectable<Tables['orderLines']>;

declare module '../../kernel/db/tables' {
  interface Tables {
    discountPolicies: Required<DiscountPolicy>;
    orders: Stored<OrderRow> & { seq: GeneratedAlways<number>; cancelReason: string | null };
    orderLines: {
      orderId: string;
      lineNo: number;
      itemId: string;
      qty: string;
      unitPrice: number;
      amount: number;
      discount: number;
      vatRate: string | null;
      vat: number;
      deliveredQty: Generated<string>;
      deliveredNet: Generated<number>;
      deliveredVat: Generated<number>;
      deliveredCost: Generated<number>;
      returnedQty: Generated<string>;
      returnedNet: Generated<number>;
      returnedVat: Generated<number>;
      returnedCost: Generated<number>;
    };
    shipments: {
      id: string;
      type: ShipmentType;
      number: string;
      date: string;
      orderId: string;
      customerId: string;
      ownerId: string;
      net: number;
      cost: number;
    };
    shipmentItems: { shipmentId: string; itemId: string; date: string; qty: string; net: number; cost: number };
    opportunities: Stored<Opportunity> & { searchText: string };
    appointments: Stored<Appointment> & { searchText: string };
  }
}
