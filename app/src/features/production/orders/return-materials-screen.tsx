import { byId, id } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { ProductionOrder } from '@erp/domain/production/orders';
import { useState } from 'react';
import { FormScreen } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { joined } from '../../../ui/language';
import { filledLines, QuantityLines, someLines } from '../../inventory/vouchers/quantity-lines';
import { titleOf } from '../title-of';
import { WithOrder } from './with-order';

const giveBack = msg('Trả về kho', 'Return to stock');

function LeftoversForm({ order }: { order: ProductionOrder }) {
  const [held] = useState(() =>
    order.materials.flatMap(({ itemName, unit, lots }) =>
      lots.map(({ qty, ...lot }) => ({ ...lot, itemName, unit, most: qty })),
    ),
  );
  const form = useCommandForm('productionOrders/returnMaterials', {
    schema: byId.extend({ lines: someLines({ lotId: id }) }),
    initial: { id: order.id, lines: held.map(({ lotId }) => ({ lotId })) },
    prepare: filledLines,
    summary: () => order.number,
    onDone: useGo().back,
  });
  // A refused return reopens with only the lines that it had.
  const lines = form
    .getValues('lines')
    .map(({ lotId }) => held.find((lot) => lot.lotId === lotId) ?? { itemName: '–', unit: '', most: '0' });
  return (
    <FormScreen
      form={form}
      title={titleOf('productionOrders/returnMaterials')}
      subtitle={joined(order.number, order.itemName)}
      action={giveBack}
    >
      <QuantityLines form={form} lines={lines} />
    </FormScreen>
  );
}

export default function ReturnMaterialsScreen(params: { id: string }) {
  return <WithOrder id={params.id}>{(order) => <LeftoversForm order={order} />}</WithOrder>;
}
