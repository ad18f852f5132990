import { manages } from '@erp/domain/core/access';
import { shareOf } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { purposes } from '@erp/domain/inventory/stock';
import { lineLabel } from '@erp/domain/production/lines';
import { isOpen, orderFields as fields, type ProductionOrder } from '@erp/domain/production/orders';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMember } from '../../../data/use-client';
import { PendingWrites, usePendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { Columns, Inline } from '../../../ui/layout';
import { Fact, Row } from '../../../ui/row';
import { Tile, Tiles } from '../../../ui/tile';
import { stockWords } from '../../inventory/labels';
import { orderStatusOf, productionWords, queuedOnOrders } from '../labels';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';
import { MaterialNeeds, MaterialUse } from './materials';
import { OrderEntries } from './order-entries';
import { OrderSteps } from './order-steps';
import { WithOrder } from './with-order';

const m = {
  planned: msg('Kế hoạch {quantity}', '{quantity} planned'),
  cost: msg('Chi phí vật tư', 'Cost of materials'),
  unitCost: msg('Giá thành 1 {unit}', 'Cost of 1 {unit}'),
};

function Order({ order }: { order: ProductionOrder }) {
  const { id, unit, status, materialCost, goodQty } = order;
  const go = useGo();
  const format = useFormat();
  const { user, may } = useMember();
  const hasUnsent = usePendingWrites(queuedOnOrders, id).length > 0;
  const mayEdit = isOpen(order) && (order.userId === user.id || may(manages('production')));
  const unitCost =
    status === 'done' && materialCost !== undefined && goodQty !== '0' ? shareOf(materialCost, 1, goodQty) : undefined;
  const issue = { label: titleOf('productionOrders/issueMaterials'), ...go.to(routes.issueMaterials({ id })) };
  const record = { label: titleOf('productionOrders/record'), ...go.to(routes.record({ id })) };
  const [nextStep, otherStep] = status === 'planned' ? [issue, record] : [record, issue];
  return (
    <Screen
      title={order.itemName}
      subtitle={order.number}
      tools={[mayEdit && { label: words.edit, icon: Pencil, ...go.to(routes.editOrder({ id })) }]}
      action={isOpen(order) && nextStep}
    >
      <Inline wrap>
        <Badge {...orderStatusOf(order, format.today)} />
        {order.overLoss && <Badge tone="bad" label={productionWords.overLoss} />}
      </Inline>
      <Tiles>
        <Tile
          label={fields.goodQty.label}
          figure={format.quantity(goodQty, unit)}
          detail={m.planned({ quantity: format.quantity(order.plannedQty, unit) })}
          {...go.toRecord('item', order.productItemId)}
        />
        <Tile
          label={productionWords.scrapRate}
          figure={format.percent(order.scrapPct)}
          detail={productionWords.allows({ rate: format.percent(order.allowedLossPct) })}
          tone={order.overLoss ? 'bad' : undefined}
          {...go.to(routes.bom({ id: order.bomId }))}
        />
      </Tiles>
      <PendingWrites names={queuedOnOrders} about={id} />
      {status === 'planned' ? <MaterialNeeds needs={order.materials} /> : <MaterialUse order={order} />}
      {isOpen(order) && (
        <Columns>
          <Button {...otherStep} />
          {order.materials.some(({ lots }) => lots.length) && (
            <Button label={titleOf('productionOrders/returnMaterials')} {...go.to(routes.returnMaterials({ id }))} />
          )}
        </Columns>
      )}
      <Group>
        <Fact label={lineLabel} value={order.lineName} {...go.toRecord('productionLine', order.lineId)} />
        <Fact label={fields.dueDate.label} value={format.date(order.dueDate)} />
        <Fact label={fields.scrapQty.label} value={order.scrapPct && format.quantity(order.scrapQty, unit)} />
        <Fact label={m.cost} value={format.money(materialCost || undefined)} />
        <Fact label={m.unitCost({ unit })} value={format.money(unitCost)} />
        <Fact label={fields.note.label} value={order.note} />
      </Group>
      {isOpen(order) && <OrderSteps order={order} hasUnsent={hasUnsent} />}
      <OrderEntries order={order} />
      {order.vouchers.length > 0 && (
        <Group title={stockWords.vouchers}>
          {order.vouchers.map((voucher) => (
            <Row
              key={voucher.id}
              title={purposes[voucher.purpose].label}
              detail={joined(voucher.number, format.date(voucher.date))}
              {...go.toRecord('voucher', voucher.id)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

export default function OrderScreen({ id }: { id: string }) {
  return <WithOrder id={id}>{(order) => <Order order={order} />}</WithOrder>;
}
