import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { invoiceName, type Invoice } from '@erp/domain/finance/invoices';
import { useRead } from '../../../data/use-read';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { joined } from '../../../ui/language';
import { ReceiptsField } from './receipts-field';

const m = {
  title: contract['invoices/matchReceipts'].title,
  match: msg('Khớp các dòng đã chọn', 'Match the chosen lines'),
  awaited: msg(
    'Các dòng bạn chọn sẽ chia nhau {amount}. Nếu còn hàng về sau, hãy nhập số tiền của từng dòng.',
    'The lines you choose will share {amount}. If more goods are still to come, give each line its own amount.',
  ),
};

function MatchForm({ bill }: { bill: Invoice }) {
  const { money } = useFormat();
  const form = useCommandForm('invoices/matchReceipts', {
    initial: { id: bill.id, receipts: [] },
    onDone: useGo().back,
  });
  return (
    <FormScreen form={form} title={m.title} subtitle={joined(bill.partyName, invoiceName(bill))} action={m.match}>
      <Banner tone="accent" label={m.awaited({ amount: money(bill.awaited ?? 0) })} />
      <ReceiptsField form={form} partyId={bill.partyId} />
    </FormScreen>
  );
}

export default function MatchReceiptsScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('invoices/get', { id })} title={m.title} width="form">
      {(bill) => <MatchForm bill={bill} />}
    </Loaded>
  );
}
