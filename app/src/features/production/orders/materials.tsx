import { percentText, quantityText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { isOpen, type Material, type ProductionOrder } from '@erp/domain/production/orders';
import Big from 'big.js';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import type { Status } from '../../../ui/badge';
import { BarRow } from '../../../ui/charts/bar-row';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { varianceStatus } from '../../inventory/moves/variance';
import { fractionOf, outOf, productionWords } from '../labels';

const m = {
  needs: msg('Vật tư cần, đã tính hao hụt', 'Materials needed, with allowed loss'),
  use: msg('Vật tư: đã xuất / kế hoạch', 'Materials: used / planned'),
  available: msg('Kho còn {quantity}', '{quantity} available'),
  enough: msg('Đủ', 'Enough'),
  loss: msg('Hao hụt {actual}, cho phép {allowed}', '{actual} loss, {allowed} allowed'),
  outside: msg('Ngoài định mức', 'Not in the BOM'),
};

type Need = Pick<Material, 'itemId' | 'itemName' | 'unit' | 'needQty' | 'available'> & { usedQty?: string };

const atLeastZero = (quantity: Big.BigSource) => (Big(quantity).gt(0) ? Big(quantity) : Big(0));
const availableText = ({ available, unit }: Need) =>
  m.available({ quantity: quantityText(atLeastZero(available), unit) });

export function shortageOf({ needQty, usedQty = '0', available, unit }: Need): Status | false {
  const spare = atLeastZero(available).plus(usedQty).minus(needQty);
  return spare.lt(0) && varianceStatus(spare, unit);
}

/** Before work starts: need beside available stock. */
export function MaterialNeeds({ needs }: { needs: readonly Need[] }) {
  const go = useGo();
  return (
    <Group title={m.needs}>
      {needs.map((need) => (
        <Row
          key={need.itemId}
          title={need.itemName}
          detail={availableText(need)}
          figure={quantityText(need.needQty, need.unit)}
          status={shortageOf(need) || { tone: 'good', label: m.enough }}
          {...go.toRecord('item', need.itemId)}
        />
      ))}
    </Group>
  );
}

/** Planned against actual use. Loss is judged only at the end, since materials are issued ahead of the output. */
export function MaterialUse({ order }: { order: ProductionOrder }) {
  const go = useGo();
  const format = useFormat();
  return (
    <Group title={m.use}>
      {order.materials.map((material) => {
        const { itemId, usedQty, needQty, actualLossPct, lossPct, unit } = material;
        const loss = actualLossPct && m.loss({ actual: percentText(actualLossPct), allowed: percentText(lossPct) });
        const isOver = !isOpen(order) && !!loss && Big(usedQty).gt(material.allowedQty);
        return (
          <BarRow
            key={itemId}
            label={material.itemName}
            figure={outOf(usedQty, needQty, unit)}
            share={fractionOf(usedQty, needQty)}
            tone={isOver ? 'bad' : 'accent'}
            detail={joined(
              needQty === '0' ? m.outside : isOpen(order) ? availableText(material) : loss,
              format.money(material.value || undefined),
            )}
            status={isOver ? { tone: 'bad', label: productionWords.overLoss } : isOpen(order) && shortageOf(material)}
            {...go.toRecord('item', itemId)}
          />
        );
      })}
    </Group>
  );
}
