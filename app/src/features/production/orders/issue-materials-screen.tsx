import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import type { IssueLine } from '@erp/domain/inventory/stock';
import type { ProductionOrder } from '@erp/domain/production/orders';
import Big from 'big.js';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { useRead } from '../../../data/use-read';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { joined } from '../../../ui/language';
import { BuiltLines } from '../../inventory/vouchers/built-lines';
import { useLineBuilder } from '../../inventory/vouchers/use-line-builder';
import { titleOf } from '../title-of';
import { shortageOf } from './materials';
import { WithOrder } from './with-order';

const m = {
  issue: msg('Xuất các vật tư này', 'Issue these materials'),
  short: msg(
    'Kho không đủ {names}. Có thể xuất phần còn thiếu sau.',
    'There is not enough {names}. The rest can be issued later.',
  ),
  suggested: msg(
    'Đây là các lô được gợi ý, hết hạn trước xuất trước. Nếu bạn quét mã, phiếu sẽ chỉ gồm những gì đã quét.',
    'These lots are suggested, first expiry first. If you scan instead, only what you scan is issued.',
  ),
};

function MaterialsForm({ order: { id, number, itemName, materials } }: { order: ProductionOrder }) {
  const form = useCommandForm('productionOrders/issueMaterials', {
    initial: { id, lines: [] },
    summary: () => number,
    onDone: useGo().back,
  });
  const { setValue } = form;
  const getLines = () => form.getValues('lines') ?? [];
  const hasLines = Boolean(form.watch('lines')?.length);

  // The lines follow the live suggestion until they are first changed by hand.
  const [isSuggested, setSuggested] = useState(!hasLines);
  const suggestion = useRead('productionOrders/suggestMaterials', isSuggested ? { id } : undefined).data;
  useEffect(() => void (suggestion && setValue('lines', suggestion.lines)), [suggestion, setValue]);

  function setLines(lines: IssueLine[]) {
    setSuggested(false);
    setValue('lines', lines, { shouldDirty: true });
  }

  function stillNeeded(itemId: string) {
    const { needQty = 0, usedQty = 0 } = materials.find((material) => material.itemId === itemId) ?? {};
    const listed = sumDecimals(getLines().flatMap((line) => (line.itemId === itemId ? line.qty : [])));
    const left = Big(needQty).minus(usedQty).minus(listed);
    return left.gt(0) ? decimal(left) : undefined;
  }

  const builder = useLineBuilder({
    type: 'issue',
    getLines,
    setLines: (lines) => setLines(lines as IssueLine[]),
    stillNeeded,
  });
  const onMatch: typeof builder.onMatch = (match) => {
    if (isSuggested && !builder.editing) setLines([]);
    return builder.onMatch(match);
  };
  const short = suggestion ? materials.filter(shortageOf) : [];

  return (
    <BuiltLines
      builder={{ ...builder, onMatch }}
      form={form}
      title={titleOf('productionOrders/issueMaterials')}
      subtitle={joined(number, itemName)}
      action={m.issue}
    >
      {short.length > 0 && (
        <Banner tone="warning" label={m.short({ names: short.map((each) => each.itemName).join(', ') })} />
      )}
      {isSuggested && hasLines && <Banner tone="accent" icon={Info} label={m.suggested} />}
    </BuiltLines>
  );
}

export default function IssueMaterialsScreen({ id }: { id: string }) {
  return <WithOrder id={id}>{(order) => <MaterialsForm order={order} />}</WithOrder>;
}
