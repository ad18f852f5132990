import { msg } from '@erp/domain/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useClient, useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Screen } from '../../kit/screen';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { stockWords } from './labels';
import { MoveButtons } from './move-buttons';
import { inventoryRoutes as routes } from './routes';
import { Scanner } from './scanner';

const m = {
  unknown: msg('Chưa có mặt hàng nào mang mã {code}.', 'No item has the code {code}.'),
  create: msg('Tạo mặt hàng', 'Create item'),
};

export default function ScanScreen() {
  const go = useGo();
  const client = useClient();
  const format = useFormat();
  const { mayCall } = useMember();
  const [code, setCode] = useState('');
  const { data, error } = useRead('scan/resolve', code ? { code } : undefined);
  const item = data?.matches[0]?.item;
  const isUnknown = data !== undefined && !item;

  function scan(scanned: string) {
    setCode(scanned);
    return client.read('scan/resolve', { code: scanned }).then(
      ({ matches }) => matches.length > 0,
      () => false,
    );
  }

  return (
    <Screen
      title={stockWords.scan}
      width="form"
      footer={item && mayCall('stock/move') && <MoveButtons itemId={item.id} />}
      action={
        isUnknown &&
        mayCall('items/save') && { label: m.create, icon: Plus, ...go.to(routes.newItem({ barcode: code })) }
      }
    >
      <Scanner onScan={scan} />
      {error && !data && <Banner tone="bad" label={error.message} />}
      {isUnknown && <Banner tone="warning" label={m.unknown({ code })} />}
      {item && (
        <Group>
          <Row
            title={item.name}
            detail={item.sku}
            figure={format.quantity(item.onHand, item.unit)}
            status={item.lowStock && { tone: 'warning', label: stockWords.lowStock }}
            {...go.to(routes.item({ id: item.id }))}
          />
        </Group>
      )}
    </Screen>
  );
}
