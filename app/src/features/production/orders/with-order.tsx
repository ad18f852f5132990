import { productionOrderLabel, type ProductionOrder } from '@erp/domain/production/orders';
import type { ReactNode } from 'react';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';

export function WithOrder({ id, children }: { id: string; children: (order: ProductionOrder) => ReactNode }) {
  return (
    <Loaded read={useRead('productionOrders/get', { id })} title={productionOrderLabel}>
      {children}
    </Loaded>
  );
}
