import { msg } from '@erp/domain/core/text';
import { lineFrom } from '@erp/domain/inventory/draft-lines';
import { nameOfLot } from '@erp/domain/inventory/lots';
import { Problem } from '../../../kit/form-screen';
import { PendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { TraceButton } from '../../production/trace/trace-button';
import { stockWords } from '../labels';
import { expiryStatus, lotText } from '../lot-texts';
import { inventoryRoutes as routes } from '../routes';
import { Scanner } from '../scanner';
import { useScanning } from '../use-scanning';
import { NewVoucherRows } from '../vouchers/new-voucher-rows';
import { HeaderFields } from './header-fields';
import { ItemRow } from './item-row';
import { LineFields } from './line-fields';
import { MoveTypeBar } from './move-type-bar';
import { moveSentence } from './move-types';
import { ScannedLocation } from './scanned-location';
import { useScannedMove } from './use-scanned-move';

const many = msg('Hoặc quét nhiều mặt hàng vào một phiếu', 'Or scan many items into one voucher');

/** With `retry` it has been reopened to mend one refused move, and closes after that. */
export default function ScanScreen({ retry }: { retry?: string }) {
  const go = useGo();
  const { today } = useFormat();
  const move = useScannedMove(retry ? go.back : undefined);
  const { form, item, match, type } = move;
  const scanning = useScanning(move);
  const lot = match && nameOfLot(match) && { detail: lotText(match), status: expiryStatus(match, today) };
  const { isSubmitting, isSubmitted } = form.formState;

  return (
    <Screen
      title={stockWords.scan}
      width="form"
      footer={type && form.problem && (isSubmitted || !match) && <Problem {...form.problem} />}
      action={
        item &&
        type && {
          label: moveSentence(type, form.watch(), item.unit) ?? words.save,
          isBusy: isSubmitting,
          onPress: form.submit,
        }
      }
    >
      <Scanner onScan={scanning.onScan} isCompact={type !== undefined} />
      {scanning.outcome}
      <ScannedLocation location={move.location} onClear={move.forgetLocation} />
      {item && <ItemRow item={item} {...lot} {...go.to(routes.item({ id: item.id }))} />}
      {item && move.mayMove && (
        <MoveTypeBar chosen={type} pressOf={(next) => ({ onPress: () => next === type || move.begin(next) })} />
      )}
      {item && type && (
        <>
          <Group padded>
            <LineFields key={move.round} form={form} type={type} item={item} scannedPack={match?.pack} />
          </Group>
          <HeaderFields key={move.round} form={form} type={type} />
        </>
      )}
      {item && !type && <PendingWrites names={['stock/move', 'vouchers/post']} about={item.id} />}
      {match && <TraceButton lot={lineFrom('issue', match)} />}
      {!item && move.mayMove && <NewVoucherRows title={many} />}
    </Screen>
  );
}
