import { msg } from '@erp/domain/core/text';
import type { Resolution, ScanMatch } from '@erp/domain/inventory/scan';
import type { Location } from '@erp/domain/inventory/stock';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useClient, useMember } from '../../data/use-client';
import { useIsInView } from '../../data/in-view';
import { problemOf } from '../../kit/use-command';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { joined, type Label } from '../../ui/language';
import { Row } from '../../ui/row';
import { lotText } from './lot-texts';
import { inventoryRoutes } from './routes';

const m = {
  unknown: msg('Chưa có mặt hàng nào mang mã {code}.', 'No item has the code {code}.'),
  create: msg('Tạo mặt hàng', 'Create item'),
  which: msg('Mã này có nhiều kết quả. Hãy chọn một.', 'This code has several matches. Choose one.'),
};

interface Handlers {
  onMatch(match: ScanMatch): unknown;
  onLocation(location: Location): unknown;
}

/** Resolves what a `Scanner` reads. `outcome` says why a code was of no use, or asks which match is meant. */
export function useScanning(handlers: Handlers) {
  const go = useGo();
  const client = useClient();
  const { mayCall } = useMember();
  const [unsettled, setUnsettled] = useState<Partial<Resolution> & { code?: string; problem?: Label }>({});
  // An answer may come several scans later, and must act on the screen as it is by then, or not at all if it is closed.
  const latest = useRef<Handlers>(undefined);
  useEffect(() => {
    latest.current = handlers;
    return () => void (latest.current = undefined);
  });

  const choicesOf = ({ matches = [], locations = [] }: Partial<Resolution>) => [
    ...matches.map((match) => ({
      title: match.item.name,
      detail: joined(match.item.sku, match.lotNo || match.serialNo ? lotText(match) : null),
      choose: () => latest.current?.onMatch(match),
    })),
    ...locations.map((location) => ({
      title: location.code,
      detail: location.warehouseName,
      choose: () => latest.current?.onLocation(location),
    })),
  ];

  function settle(choose: () => unknown) {
    setUnsettled({});
    return choose();
  }

  async function onScan(code: string): Promise<boolean> {
    try {
      const resolution = await client.read('scan/resolve', { code });
      const [first, second] = choicesOf(resolution);
      if (first && !second) await settle(first.choose);
      else setUnsettled({ ...resolution, code });
      return first !== undefined;
    } catch (error) {
      setUnsettled({ problem: problemOf(error) });
      return false;
    }
  }

  const { problem, newBarcode } = unsettled;
  const choices = choicesOf(unsettled);

  // The unknown code is tried again on coming back from making its item.
  const isInView = useIsInView();
  const awaited = useRef<{ code?: string; hasLeft?: boolean }>({});
  useEffect(() => {
    const { code, hasLeft } = awaited.current;
    if (!isInView) awaited.current = { code, hasLeft: true };
    if (!isInView || !code || !hasLeft) return;
    awaited.current = {};
    void onScan(code);
  });

  function create() {
    awaited.current = { code: unsettled.code };
    go.push(inventoryRoutes.newItem({ barcode: newBarcode }));
  }

  const outcome = (
    <>
      {problem !== undefined && <Banner tone="bad" label={problem} />}
      {newBarcode !== undefined && (
        <Banner tone="warning" label={m.unknown({ code: newBarcode })}>
          {mayCall('items/save') && <Button kind="main" icon={Plus} label={m.create} onPress={create} />}
        </Banner>
      )}
      {choices.length > 0 && (
        <Group title={m.which}>
          {choices.map(({ choose, ...row }, index) => (
            <Row key={index} {...row} onPress={() => settle(choose)} />
          ))}
        </Group>
      )}
    </>
  );
  return { onScan, outcome };
}
