import { unique } from '@erp/domain/core/collections';
import { dateText, numberText, quantityText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { nameOfLot } from '@erp/domain/inventory/lots';
import { purposes } from '@erp/domain/inventory/stock';
import type { Trace, TracedLot } from '@erp/domain/production/reports';
import Factory from 'lucide-react-native/icons/factory';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Store from 'lucide-react-native/icons/store';
import { use } from 'react';
import { ReadContext, Screen } from '../../../kit/screen';
import { useExportTool } from '../../../kit/sheet-tools';
import { useGo } from '../../../kit/use-go';
import { joined } from '../../../ui/language';
import { Columns, Stack } from '../../../ui/layout';
import { LongGroup } from '../../../ui/long-group';
import { Row } from '../../../ui/row';
import { Tile, Tiles } from '../../../ui/tile';
import { Txt } from '../../../ui/txt';
import { lotText, placeText } from '../../inventory/lot-texts';
import { inventoryRoutes } from '../../inventory/routes';
import { productionRoutes, traceLink } from '../routes';

const m = {
  another: msg('Truy xuất lô khác', 'Trace another'),
  from: msg('Từ đâu đến', 'Where it came from'),
  to: msg('Đã đi đâu', 'Where it went'),
  receipts: msg('Nhập từ nhà cung cấp', 'Received from suppliers'),
  ingredients: msg('Làm từ', 'Made from'),
  batches: msg('Lô sản xuất đã dùng', 'Batches it went into'),
  batchCount: msg('Lô sản xuất', 'Batches'),
  customers: msg('Khách đã nhận', 'Customers reached'),
  inStock: msg('Còn trong kho', 'Still in stock'),
  noSource: msg(
    'Không có phiếu nhập mua hay vật tư nào được ghi cho lô này.',
    'No purchase or materials are on record for this lot.',
  ),
  nowhere: msg(
    'Không vào lô sản xuất nào, không giao cho khách và không còn trong kho.',
    'It is in no batch, with no customer and not in stock.',
  ),
};

const goods = (lot: TracedLot) => joined(lot.itemName, nameOfLot(lot));
const amount = ({ qty, unit }: { qty: string; unit: string }) => quantityText(qty, unit);
const countOf = (values: string[]) => numberText(unique(values).length);

function StepRow({ step }: { step: Trace['batches'][number] }) {
  const detail = joined(nameOfLot(step), step.lotNo !== step.orderNumber && step.orderNumber);
  return <Row title={step.itemName} detail={detail} figure={amount(step)} {...useGo().to(traceLink(step))} />;
}

export function TraceResult({ trace: { lot, receipts, ingredients, batches, deliveries, inStock } }: { trace: Trace }) {
  const go = useGo();
  const exportTool = useExportTool(use(ReadContext)?.asked, lotText(lot));
  return (
    <Screen
      title={lot.itemName}
      subtitle={lotText(lot)}
      width="dashboard"
      tools={[{ label: m.another, icon: ScanBarcode, ...go.to(productionRoutes.trace()) }, exportTool]}
    >
      <Tiles>
        <Tile label={m.batchCount} icon={Factory} figure={countOf(batches.map((batch) => batch.orderId))} />
        <Tile label={m.customers} icon={Store} figure={countOf(deliveries.map((delivery) => delivery.customerId))} />
      </Tiles>
      <Columns least={340} gap={6}>
        <Stack gap={4}>
          <Txt kind="strong" isHeading>
            {m.from}
          </Txt>
          {!receipts.length && !ingredients.length && <Txt color="quiet">{m.noSource}</Txt>}
          <LongGroup
            title={m.receipts}
            items={receipts}
            rowOf={(receipt) => (
              <Row
                title={receipt.partyName ?? purposes[receipt.purpose].label}
                detail={joined(goods(receipt), receipt.number, dateText(receipt.date))}
                figure={amount(receipt)}
                {...go.toRecord('voucher', receipt.voucherId)}
              />
            )}
          />
          <LongGroup title={m.ingredients} items={ingredients} rowOf={(step) => <StepRow step={step} />} />
        </Stack>
        <Stack gap={4}>
          <Txt kind="strong" isHeading>
            {m.to}
          </Txt>
          {!batches.length && !deliveries.length && !inStock.length && <Txt color="quiet">{m.nowhere}</Txt>}
          <LongGroup
            title={m.customers}
            items={deliveries}
            rowOf={(delivery) => (
              <Row
                title={delivery.customerName}
                detail={joined(goods(delivery), delivery.orderNumber, dateText(delivery.date))}
                figure={amount(delivery)}
                {...go.toRecord('order', delivery.orderId)}
              />
            )}
          />
          <LongGroup title={m.batches} items={batches} rowOf={(step) => <StepRow step={step} />} />
          <LongGroup
            title={m.inStock}
            items={inStock}
            rowOf={(held) => (
              <Row
                title={held.itemName}
                detail={joined(nameOfLot(held), placeText(held))}
                figure={amount(held)}
                {...go.to(inventoryRoutes.lot({ itemId: held.itemId, id: held.id }))}
              />
            )}
          />
        </Stack>
      </Columns>
    </Screen>
  );
}
