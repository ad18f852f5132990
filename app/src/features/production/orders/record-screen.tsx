import { percentText, quantityText } from '@erp/domain/core/format';
import { decimal } from '@erp/domain/core/numbers';
import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { failsWith } from '@erp/domain/core/validation';
import { isOverLoss, scrapPctOf } from '@erp/domain/production/loss';
import { entryInput, type ProductionOrder } from '@erp/domain/production/orders';
import { usualReasons } from '@erp/domain/production/reasons';
import Big from 'big.js';
import { useState } from 'react';
import { DateField, DecimalField, TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Group } from '../../../ui/group';
import { TextBox } from '../../../ui/inputs/field';
import { joined, words } from '../../../ui/language';
import { Columns } from '../../../ui/layout';
import { stockWords } from '../../inventory/labels';
import { LocationField } from '../../inventory/moves/location-field';
import { SuggestingField } from '../suggesting-field';
import { titleOf } from '../title-of';
import { WithOrder } from './with-order';

const m = {
  nothing: msg('Hãy nhập thành phẩm hoặc phế phẩm', 'Enter good output or scrap'),
  good: msg('Ghi {good} đạt', 'Record {good} good'),
  scrap: msg('Ghi {scrap} phế', 'Record {scrap} scrap'),
  both: msg('Ghi {good} đạt, {scrap} phế', 'Record {good} good, {scrap} scrap'),
  reason: msg('Lý do phế phẩm', 'Reason for scrap'),
  rate: msg(
    'Tỷ lệ phế phẩm của lệnh sẽ là {rate}. Cho phép {allowed}.',
    'The order’s scrap rate will be {rate}, with {allowed} allowed.',
  ),
  intoStock: msg('Nhập kho', 'Into stock'),
  firstLocation: msg('Vị trí mặc định', 'Default location'),
  shelfLife: msg('Để trống: lô mới có hạn {days} ngày.', 'Left empty, a new lot keeps for {days} days.'),
  serials: msg(
    'Mỗi dòng một số. Để trống sẽ tự đánh số theo lệnh.',
    'One on each line. Left empty, they are numbered after the order.',
  ),
};

const someOutput = entryInput.refine(
  ({ goodQty, scrapQty }) => Number(goodQty) || Number(scrapQty),
  failsWith(m.nothing, 'goodQty'),
);

function describe(entry: { goodQty?: string; scrapQty?: string }, unit: string) {
  const [good, scrap] = [entry.goodQty, entry.scrapQty].map(
    (typed) => positiveQuantity.safeParse(typed).success && quantityText(typed ?? 0, unit),
  );
  return good && scrap ? m.both({ good, scrap }) : good ? m.good({ good }) : scrap ? m.scrap({ scrap }) : words.save;
}

function RecordForm({ order }: { order: ProductionOrder }) {
  const { id, number, unit, tracking, shelfLifeDays: days, allowedLossPct } = order;
  const form = useCommandForm('productionOrders/record', {
    schema: someOutput,
    initial: { id },
    summary: (entry) => joined(describe(entry, unit), number),
    onDone: useGo().back,
  });
  const entry = form.watch();
  const [serials, setSerials] = useState(entry.serialNos?.join('\n') ?? null);
  const added = (key: 'goodQty' | 'scrapQty') => positiveQuantity.safeParse(entry[key]).data;
  const total = (key: 'goodQty' | 'scrapQty') => decimal(Big(order[key]).plus(added(key) ?? 0));
  const totals = { goodQty: total('goodQty'), scrapQty: total('scrapQty') };

  function typeSerials(text: string | null) {
    setSerials(text);
    form.setValue('serialNos', text?.match(/\S.*/g) ?? undefined, { shouldDirty: true });
  }

  return (
    <FormScreen
      form={form}
      title={titleOf('productionOrders/record')}
      subtitle={joined(number, order.itemName)}
      action={describe(entry, unit)}
    >
      <Group padded>
        <Columns>
          <DecimalField form={form} name="goodQty" unit={unit} autoFocus />
          <DecimalField form={form} name="scrapQty" unit={unit} />
        </Columns>
        {added('scrapQty') && (
          <>
            <SuggestingField form={form} name="reason" label={m.reason} usual={usualReasons.scrap} />
            <Banner
              tone={isOverLoss(totals, allowedLossPct) ? 'warning' : 'good'}
              label={m.rate({ rate: percentText(scrapPctOf(totals) ?? 0), allowed: percentText(allowedLossPct) })}
            />
          </>
        )}
      </Group>
      <Group padded title={m.intoStock}>
        {tracking !== 'none' && (
          <Columns least={180}>
            <TextField
              form={form}
              name="lotNo"
              label={stockWords.lotNo}
              placeholder={number}
              autoCapitalize="characters"
            />
            <DateField
              form={form}
              name="expiry"
              label={stockWords.expiry}
              hint={days ? m.shelfLife({ days }) : undefined}
            />
          </Columns>
        )}
        {tracking === 'serial' && (
          <TextBox multiline label={stockWords.serialNo} hint={m.serials} value={serials} onChange={typeSerials} />
        )}
        <LocationField form={form} name="locationId" placeholder={m.firstLocation} />
      </Group>
    </FormScreen>
  );
}

export default function RecordScreen({ id }: { id: string }) {
  return <WithOrder id={id}>{(order) => <RecordForm order={order} />}</WithOrder>;
}
