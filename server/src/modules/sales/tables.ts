import type { OrderRow } from '@erp/domain/sales/orders';
import type { PolicyTerms } from '@erp/domain/sales/pricing';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    discountPolicies: PolicyTerms & { id: string; name: string; archived: Generated<boolean> };
    orders: Required<Omit<OrderRow, 'customerName' | 'ownerName' | 'flagged'>> & { seq: GeneratedAlways<number> };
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
  }
}
