import { subjectLabels } from '@erp/domain/approvals/entities';
import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import { invoiceLabel } from '@erp/domain/finance/fields';
import { invoiceName, type Invoice } from '@erp/domain/finance/invoices';
import Pencil from 'lucide-react-native/icons/pencil';
import { match } from 'ts-pattern';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Attachments } from '../../../kit/attachments';
import { Loaded } from '../../../kit/loaded';
import { PendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { useCommand } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Button, type Action } from '../../../ui/button';
import { usePrompts } from '../../../ui/prompts';
import { ReverseButton } from '../../ledger/reverse-button';
import { financeRoutes as routes, financeWords, openingLabels, payLabels } from '../routes';
import { InvoiceFacts } from './invoice-facts';
import { CoveredReceipts, InvoiceLines, Settlements, VietQr } from './invoice-parts';

const m = {
  edit: msg('Sửa và gửi duyệt', 'Edit and submit'),
  rejected: msg('Bị từ chối: {reason}', 'Rejected: {reason}'),
  credits: msg(
    'Đối tác này còn {amount} trả trước và giảm trừ chưa dùng.',
    'This party has {amount} in unused deposits and credits.',
  ),
  useCredit: msg('Cấn trừ {amount}', 'Use {amount} on this invoice'),
  awaited: msg(
    'Còn {amount} tiền hàng chưa khớp với phiếu nhập.',
    'Goods worth {amount} are not yet matched with a receipt.',
  ),
  match: msg('Khớp với phiếu nhập', 'Match receipts'),
  discard: msg('Xóa bản nháp', 'Discard draft'),
  askDiscard: msg('Xóa hẳn bản nháp này?', 'Discard this draft for good?'),
};

function Notices({
  invoice: { id, postedOn, rejectionReason: reason, awaited, credits = 0, unpaid = 0 },
}: {
  invoice: Invoice;
}) {
  const go = useGo();
  const { money } = useFormat();
  const credit = useCommand('invoices/useCredit');
  const usable = postedOn ? Math.min(credits, unpaid) : 0;
  return (
    <>
      {!!reason && <Banner tone="bad" label={m.rejected({ reason })} />}
      {usable > 0 && (
        <Banner tone="good" label={m.credits({ amount: money(credits) })}>
          <Button
            kind="plain"
            label={m.useCredit({ amount: money(usable) })}
            isBusy={credit.isBusy}
            onPress={() => void credit.run({ id })}
          />
        </Banner>
      )}
      {!!awaited && (
        <Banner tone="warning" label={m.awaited({ amount: money(awaited) })}>
          <Button kind="plain" label={m.match} {...go.to(routes.matchReceipts({ id }))} />
        </Banner>
      )}
    </>
  );
}

function DiscardButton({ id }: { id: string }) {
  const go = useGo();
  const { confirm } = usePrompts();
  const { run, isBusy } = useCommand('invoices/discard');
  async function discard() {
    if ((await confirm({ title: m.askDiscard, yes: m.discard, isDangerous: true })) && (await run({ id }))) go.back();
  }
  return <Button kind="danger" label={m.discard} isBusy={isBusy} onPress={() => void discard()} />;
}

function InvoiceView({ invoice }: { invoice: Invoice }) {
  const go = useGo();
  const { user, may } = useMember();
  const withdraw = useCommand('invoices/withdraw');
  const { id, kind, partyId, status, origin } = invoice;
  const isOwn = invoice.userId === user.id;
  const isManager = may(manages('finance'));
  const action = match<typeof status, Action | false>(status)
    .with('draft', () => (isOwn || isManager) && { label: m.edit, icon: Pencil, ...go.to(routes.editInvoice({ id })) })
    .with(
      'pending',
      () =>
        isOwn && {
          label: financeWords.withdraw,
          kind: 'soft',
          isBusy: withdraw.isBusy,
          onPress: () => void withdraw.run({ id }),
        },
    )
    .with(
      'approved',
      'partial',
      () =>
        invoice.unpaid !== undefined && {
          label: payLabels[kind],
          ...go.to(routes.newPayment({ kind, partyId, invoiceId: id })),
        },
    )
    .with('paid', () => false)
    .exhaustive();
  const isReversible =
    invoice.postedOn !== null &&
    origin !== 'delivery' &&
    (status === 'approved' || invoice.settlements.every(({ type }) => type === 'advance'));

  return (
    <Screen
      title={invoiceName(invoice)}
      subtitle={(origin === 'opening' ? openingLabels : subjectLabels)[kind]}
      action={action}
    >
      <PendingWrites names={['invoices/submit', 'invoices/save']} about={id} />
      <Notices invoice={invoice} />
      <InvoiceFacts invoice={invoice} />
      {kind === 'receivable' && <VietQr id={id} unpaid={invoice.unpaid} />}
      <InvoiceLines lines={invoice.lines} />
      <CoveredReceipts receipts={invoice.receipts} />
      <Settlements kind={kind} settlements={invoice.settlements} />
      <Attachments files={invoice.files ?? []} />
      {status === 'draft' && action && <DiscardButton id={id} />}
      {isManager && isReversible && <ReverseButton name="invoices/reverse" id={id} />}
    </Screen>
  );
}

export default function InvoiceScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('invoices/get', { id })} title={invoiceLabel}>
      {(invoice) => <InvoiceView invoice={invoice} />}
    </Loaded>
  );
}
