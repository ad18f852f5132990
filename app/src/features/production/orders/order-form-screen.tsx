import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { productLabel } from '@erp/domain/production/boms';
import { lineLabel } from '@erp/domain/production/lines';
import { needFor } from '@erp/domain/production/loss';
import { orderDraft, type ProductionOrder } from '@erp/domain/production/orders';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { DateField, DecimalField, TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { PickField } from '../../../kit/pick-field';
import type { PropsOf } from '../../../kit/routes';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Columns } from '../../../ui/layout';
import { productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';
import { bomSource, lineSource } from '../sources';
import { MaterialNeeds } from './materials';
import { WithOrder } from './with-order';

type Start = PropsOf<typeof routes.newOrder>;

const save = msg('Lưu lệnh', 'Save order');

function OrderForm({ order, bomId, lineId }: Start & { order?: ProductionOrder }) {
  const go = useGo();
  const maySetUp = useMember().mayCall('boms/save');
  const form = useCommandForm('productionOrders/save', {
    schema: orderDraft,
    initial: order ?? { bomId, lineId },
    onDone: ({ id }) => (id && !order ? go.replace(routes.order({ id })) : go.back()),
  });
  const [chosenBomId, typedQty] = form.watch(['bomId', 'plannedQty']);
  const bom = useRead('boms/get', chosenBomId ? { id: chosenBomId } : undefined).data;
  const qty = positiveQuantity.safeParse(typedQty).data;
  const isFrozen = order !== undefined && order.status !== 'planned';
  return (
    <FormScreen form={form} title={order?.number ?? productionWords.newOrder} subtitle={order?.itemName} action={save}>
      <Group padded>
        {!isFrozen && (
          <PickField
            form={form}
            name="bomId"
            label={productLabel}
            source={bomSource}
            extra={maySetUp && { label: productionWords.addBom, ...go.to(routes.newBom()) }}
          />
        )}
        <PickField
          form={form}
          name="lineId"
          label={lineLabel}
          source={lineSource}
          extra={maySetUp && { label: productionWords.addLine, ...go.to(routes.board()) }}
        />
        <Columns least={180}>
          <DecimalField form={form} name="plannedQty" unit={bom?.unit} />
          <DateField form={form} name="dueDate" />
        </Columns>
        <TextField form={form} name="note" />
      </Group>
      {bom && qty && !isFrozen && (
        <MaterialNeeds needs={bom.lines.map((line) => ({ ...line, needQty: needFor(qty, line) }))} />
      )}
    </FormScreen>
  );
}

export default function OrderFormScreen({ id, ...start }: Start & { id?: string }) {
  return id ? <WithOrder id={id}>{(order) => <OrderForm order={order} />}</WithOrder> : <OrderForm {...start} />;
}
