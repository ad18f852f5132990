import { msg } from '@erp/domain/core/text';
import { lineFrom } from '@erp/domain/inventory/draft-lines';
import type { Item } from '@erp/domain/inventory/items';
import { useState } from 'react';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import type { PropsOf } from '../../../kit/routes';
import { Screen } from '../../../kit/screen';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { LongGroup } from '../../../ui/long-group';
import { Row } from '../../../ui/row';
import { lotText, placeText } from '../../inventory/lot-texts';
import { inventoryRoutes } from '../../inventory/routes';
import { Scanner } from '../../inventory/scanner';
import { useScanning } from '../../inventory/use-scanning';
import { traceLink, type productionRoutes } from '../routes';
import { titleOf } from '../title-of';
import { TraceResult } from './trace-result';

const title = titleOf('lots/trace');
const m = {
  how: msg('Quét tem lô, hoặc gõ số lô hay số sê-ri', 'Scan a lot’s label, or type its lot or serial number'),
  noLot: msg(
    'Mã này là của {name} nhưng không có số lô. Hãy gõ số lô, hoặc chọn một lô đang tồn.',
    'This code is {name}, but names no lot. Type the lot number, or choose a lot in stock.',
  ),
  untracked: msg(
    '{name} không theo dõi theo lô nên không truy xuất được.',
    '{name} is not tracked by lot, so it cannot be traced.',
  ),
};

function FindLot() {
  const go = useGo();
  const [item, setItem] = useState<Item>();
  const isTracked = item && item.tracking !== 'none';
  const lots = useRead('stock/byItem', isTracked ? { itemId: item.id } : undefined).data?.lots ?? [];
  const scanning = useScanning({
    onMatch(match) {
      const link = traceLink(lineFrom('issue', match));
      setItem(link ? undefined : match.item);
      if (link) go.push(link);
    },
    onLocation: ({ id }) => go.push(inventoryRoutes.location({ id })),
  });
  return (
    <Screen title={title} subtitle={m.how} width="form">
      <Scanner onScan={scanning.onScan} />
      {scanning.outcome}
      {item && <Banner tone="warning" label={(isTracked ? m.noLot : m.untracked)({ name: item.name })} />}
      <LongGroup
        items={lots}
        rowOf={(lot) => <Row title={lotText(lot)} detail={placeText(lot)} {...go.to(traceLink(lot))} />}
      />
    </Screen>
  );
}

export default function TraceScreen({ itemId, lotNo, serialNo }: PropsOf<typeof productionRoutes.trace>) {
  const read = useRead('lots/trace', itemId ? { itemId, lotNo, serialNo } : undefined);
  if (!itemId) return <FindLot />;
  return (
    <Loaded read={read} title={title} width="dashboard">
      {(trace) => <TraceResult trace={trace} />}
    </Loaded>
  );
}
