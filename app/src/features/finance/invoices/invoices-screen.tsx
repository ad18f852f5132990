import type { Input } from '@erp/domain/contract';
import { dateText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { bucketLabels, buckets } from '@erp/domain/finance/aging';
import { partyKindOf } from '@erp/domain/finance/debts';
import { invoiceFields } from '@erp/domain/finance/fields';
import { invoiceName, invoiceStatusLabels } from '@erp/domain/finance/invoices';
import { seesFigures } from '@erp/domain/ledger/figures';
import { partyLabels } from '@erp/domain/parties/entities';
import FileCode from 'lucide-react-native/icons/file-code';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { match } from 'ts-pattern';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { joined, words, type Label } from '../../../ui/language';
import { Inline } from '../../../ui/layout';
import { space } from '../../../ui/theme';
import { importRoutes, importWords } from '../../imports/routes';
import { ledgerWords } from '../../ledger/routes';
import { financeRoutes as routes, financeWords, kindIn, newInvoiceLabels, type InvoiceView } from '../routes';
import { invoiceStatusOf } from './status';

const m = {
  unpaidAt: msg('Còn nợ tại ngày {date}', 'Unpaid at {date}'),
  empty: msg('Chưa có hóa đơn nào', 'No invoices yet'),
  receivable: msg('Mỗi lần giao hàng tự tạo một hóa đơn bán.', 'Each delivery makes its own sales invoice.'),
  payable: msg(
    'Hãy nhập hóa đơn của nhà cung cấp để theo dõi nợ phải trả.',
    'Enter suppliers’ bills to follow what you owe.',
  ),
};
const kinds = { receivable: msg('Bán ra', 'Sales invoices'), payable: msg('Mua vào', 'Bills') };
const views: Partial<Record<InvoiceView, Label>> = {
  all: words.all,
  unpaid: invoiceStatusLabels.approved,
  overdue: financeWords.overdue,
  pending: invoiceStatusLabels.pending,
  draft: invoiceStatusLabels.draft,
};

const filterOf = (view: InvoiceView, unpaidAt: string) =>
  match<InvoiceView, Input<'invoices/list'>>(view)
    .with('all', () => ({}))
    .with('pending', 'draft', (status) => ({ status }))
    .with('unpaid', () => ({ unpaidAt }))
    .otherwise((bucket) => ({ unpaidAt, bucket }));

export default function InvoicesScreen({ view = 'all', asOf, partyId, ...params }: PropsOf<typeof routes.invoices>) {
  const go = useGo();
  const format = useFormat();
  const kind = kindIn(params);
  const filter = filterOf(view, asOf ?? format.today);
  const bucket = buckets.find((each) => each === view);
  const figure = filter.unpaidAt ? 'unpaid' : 'amount';
  return (
    <ListScreen
      name="invoices/list"
      input={{ kind, partyId, ...filter }}
      title={financeWords.invoices}
      subtitle={
        filter.unpaidAt && joined(m.unpaidAt({ date: dateText(filter.unpaidAt) }), bucket && bucketLabels[bucket])
      }
      tools={[kind === 'payable' && { label: importWords.eInvoice, icon: FileCode, ...go.to(importRoutes.eInvoice()) }]}
      action={{ label: newInvoiceLabels[kind], icon: Plus, ...go.to(routes.newInvoice({ kind, partyId })) }}
      filters={
        <Inline wrap style={{ columnGap: space(6) }}>
          {!partyId && (
            <Chips
              label={financeWords.invoices}
              options={kinds}
              value={kind}
              onChange={(chosen) => go.setParams({ kind: chosen })}
            />
          )}
          <Chips
            label={words.status}
            options={views}
            value={view}
            onChange={(chosen) => go.setParams({ view: chosen, asOf: undefined })}
          />
        </Inline>
      }
      isFiltered={view !== 'all'}
      pending={['invoices/submit', 'invoices/save']}
      empty={{ icon: ReceiptText, title: m.empty, detail: m[kind] }}
      open={({ id }) => routes.invoice({ id })}
      columns={[
        { as: 'title', label: partyLabels[partyKindOf[kind]], value: (invoice) => invoice.partyName },
        { as: 'detail', label: invoiceFields.number.label, width: 1.2, value: invoiceName },
        { as: 'detail', label: words.date, sort: 'date', width: 1.3, value: (invoice) => format.date(invoice.date) },
        { as: 'text', label: invoiceFields.dueDate.label, value: (invoice) => format.date(invoice.dueDate) },
        seesFigures(useMember().sees, kind) && {
          as: 'figure',
          label: filter.unpaidAt ? financeWords.left : ledgerWords.amount,
          width: 1.5,
          value: (invoice) => format.money(invoice[figure]),
          total: (invoices) => format.money(sumMoney(invoices.map((invoice) => invoice[figure] ?? 0))),
        },
        { as: 'status', label: words.status, width: 1.5, value: (invoice) => invoiceStatusOf(invoice, format.today) },
      ]}
    />
  );
}
