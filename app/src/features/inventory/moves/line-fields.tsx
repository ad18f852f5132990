import { msg } from '@erp/domain/core/text';
import { likelyPlace, lotsNamedBy, type DraftLine } from '@erp/domain/inventory/draft-lines';
import type { Pack } from '@erp/domain/inventory/items';
import { totalOf } from '@erp/domain/inventory/lots';
import { useEffect, useState } from 'react';
import { useList, useRead } from '../../../data/use-read';
import { UnitCostField } from '../../../kit/fields';
import { useFormat } from '../../../kit/use-format';
import { IssueAdvice } from './issue-advice';
import { setPlace, type LineProps } from './line-form';
import { LocationField, toLocationLabel } from './location-field';
import { ChosenLot, TypedLot } from './lot-fields';
import { QuantityField } from './quantity-field';
import { Variance } from './variance';

const m = {
  unitCost: msg('Đơn giá nhập', 'Unit cost'),
  perUnit: msg('Cho mỗi {unit}. Có thể để trống.', 'For each {unit}. Optional.'),
  usualCost: msg('Cho mỗi {unit}. Để trống sẽ lấy {cost}.', 'For each {unit}. Left empty, it is {cost}.'),
};

/** The inputs of one move. Mount it anew for each line: it fills in the likely lot and location once. */
export function LineFields({ scannedPack, ...props }: LineProps & { scannedPack?: Pack }) {
  const { form, type, item } = props;
  const { getValues, setValue } = form;
  const { unit } = item;
  const cost = useFormat().money(item.cost);
  const lots = useRead('stock/byItem', { itemId: item.id }).data?.lots;
  const firstLocation = useList('locations/list', {}).data?.[0];
  const line: DraftLine = form.watch();

  const [isFilledIn, setFilledIn] = useState(false);
  useEffect(() => {
    if (isFilledIn || !lots || !firstLocation) return;
    setPlace(setValue, { ...getValues(), ...likelyPlace(type, getValues(), lots, firstLocation.id) });
    setFilledIn(true);
  }, [isFilledIn, lots, firstLocation, type, getValues, setValue]);

  const known = isFilledIn ? lots : undefined;
  return (
    <>
      <QuantityField {...props} scannedPack={scannedPack} />
      {known && type === 'count_adjust' && (
        <Variance book={totalOf(lotsNamedBy(line, known))} typed={line.countedQty} unit={unit} />
      )}
      {known && type !== 'receipt' ? <ChosenLot {...props} lots={known} /> : <TypedLot {...props} />}
      {known && type === 'issue' && (
        <IssueAdvice {...props} lots={known} firstWarehouseId={firstLocation?.warehouseId} />
      )}
      {type === 'transfer' && <LocationField form={form} name="toLocationId" label={toLocationLabel} />}
      {type === 'receipt' && (
        <UnitCostField
          form={form}
          name="unitCost"
          label={m.unitCost}
          hint={cost ? m.usualCost({ unit, cost }) : m.perUnit({ unit })}
        />
      )}
    </>
  );
}
