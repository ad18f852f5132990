import { roundMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { bomFields, bomLabel, productLabel } from '@erp/domain/production/boms';
import Big from 'big.js';
import ListTree from 'lucide-react-native/icons/list-tree';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { stockWords } from '../../inventory/labels';
import { days } from '../../parties/party-kinds';
import { productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';

const m = {
  forOne: msg('Cho 1 {unit}', 'For 1 {unit}'),
  loss: msg('Hao hụt cho phép {rate}', '{rate} loss allowed'),
  semiFinished: msg('Bán thành phẩm', 'Semi-finished'),
  cost: msg('Tiền vật tư cho 1 {unit}', 'Materials for 1 {unit}'),
};

export default function BomScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  return (
    <Loaded read={useRead('boms/get', { id })} title={bomLabel}>
      {({ unit, ...bom }) => (
        <Screen
          title={bom.itemName}
          subtitle={joined(bomLabel, bom.name)}
          tools={[mayCall('boms/save') && { label: words.edit, icon: Pencil, ...go.to(routes.editBom({ id })) }]}
          action={!bom.archived && { label: productionWords.newOrder, ...go.to(routes.newOrder({ bomId: id })) }}
        >
          {bom.archived && <Banner tone="quiet" label={stockWords.archived} />}
          <Group title={m.forOne({ unit })}>
            {bom.lines.map((line) => (
              <Row
                key={line.itemId}
                title={line.itemName}
                detail={m.loss({ rate: format.percent(line.lossPct) })}
                figure={format.quantity(line.qtyPerUnit, line.unit)}
                status={line.bomId !== null && { tone: 'accent', icon: ListTree, label: m.semiFinished }}
                {...(line.bomId ? go.to(routes.bom({ id: line.bomId })) : go.toRecord('item', line.itemId))}
              />
            ))}
          </Group>
          <Group>
            <Fact label={productLabel} value={bom.sku} {...go.toRecord('item', bom.productItemId)} />
            <Fact label={m.cost({ unit })} value={bom.unitCost && format.money(roundMoney(Big(bom.unitCost)))} />
            <Fact
              label={bomFields.shelfLifeDays.label}
              value={bom.shelfLifeDays ? days({ count: bom.shelfLifeDays }) : null}
            />
          </Group>
        </Screen>
      )}
    </Loaded>
  );
}
