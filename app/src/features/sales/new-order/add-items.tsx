import { msg } from '@erp/domain/core/text';
import { itemFields, type Item } from '@erp/domain/inventory/items';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useClient } from '../../../data/use-client';
import { Picker, type Source } from '../../../kit/picker';
import { problemOf } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import type { Status } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { stockWords } from '../../inventory/labels';
import { Scanner } from '../../inventory/scanner';
import { availableText } from './order-line';

const m = {
  added: msg('Đã thêm {qty} {name}', 'Added {qty} of {name}'),
  unknown: msg('Không có mặt hàng đang bán nào mang mã {code}.', 'No item on sale has the code {code}.'),
  several: msg('Mã này thuộc nhiều mặt hàng. Hãy tìm theo tên.', 'Several items have this code. Search by name.'),
  done: msg('Xong', 'Done'),
  soldOut: msg('Hết hàng', 'None available'),
};

type OnAdd = (item: Item, qty: string) => void;

function ScanSheet({ onAdd, onClose }: { onAdd: OnAdd; onClose(): void }) {
  const client = useClient();
  const format = useFormat();
  const [outcome, setOutcome] = useState<Status>();

  async function outcomeOf(code: string): Promise<Status> {
    const [match, ...others] = (await client.read('scan/resolve', { code })).matches.filter(
      ({ item }) => !item.archived,
    );
    if (!match) return { tone: 'bad', label: m.unknown({ code }) };
    const { item, qty = '1' } = match;
    if (others.some((other) => other.item.id !== item.id)) return { tone: 'warning', label: m.several };
    onAdd(item, qty);
    return { tone: 'good', label: m.added({ qty: format.quantity(qty, item.unit), name: item.name }) };
  }

  async function scan(code: string) {
    const result = await outcomeOf(code).catch((error: unknown): Status => ({ tone: 'bad', label: problemOf(error) }));
    setOutcome(result);
    return result.tone === 'good';
  }

  return (
    <Sheet title={stockWords.scan} onClose={onClose}>
      <Scanner onScan={scan} />
      {outcome && <Banner {...outcome} />}
      <Button kind="main" label={m.done} onPress={onClose} />
    </Sheet>
  );
}

export function AddItems({ onAdd }: { onAdd: OnAdd }) {
  const format = useFormat();
  const [open, setOpen] = useState<'list' | 'scanner'>();
  const close = () => setOpen(undefined);
  const source: Source<'items/list'> = {
    list: 'items/list',
    columns: [
      { as: 'title', label: itemFields.name.label, value: (item) => item.name },
      { as: 'detail', label: itemFields.sku.label, value: (item) => item.sku },
      { as: 'figure', label: itemFields.price.label, value: (item) => format.money(item.price) },
      {
        as: 'status',
        label: stockWords.available,
        value: ({ available, unit }) =>
          Number(available) > 0
            ? { tone: 'good', label: availableText({ qty: format.quantity(available, unit) }) }
            : { tone: 'warning', label: m.soldOut },
      },
    ],
  };
  return (
    <>
      <Columns gap={2}>
        <Button icon={ScanBarcode} label={stockWords.scan} onPress={() => setOpen('scanner')} />
        <Button icon={Plus} label={msg('Thêm hàng', 'Add item')} onPress={() => setOpen('list')} />
      </Columns>
      {open === 'scanner' && <ScanSheet onAdd={onAdd} onClose={close} />}
      {open === 'list' && (
        <Picker title={stockWords.items} source={source} onPick={(item) => onAdd(item, '1')} onClose={close} />
      )}
    </>
  );
}
