import { contract } from '@erp/domain/contract';
import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { standardAccounts } from '@erp/domain/ledger/accounts';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../kit/period-picker';
import type { PropsOf } from '../../kit/routes';
import { Table } from '../../kit/table';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Fact } from '../../ui/row';
import { ledgerRoutes } from '../ledger/routes';
import { HiddenFigures } from './hidden-figures';
import { reportRoutes } from './routes';

const m = {
  sales: msg('Bán ra trước thuế', 'Sales before VAT'),
  outputVat: standardAccounts.outputVat.name,
  purchases: msg('Mua vào trước thuế', 'Purchases before VAT'),
  inputVat: msg('Thuế GTGT đầu vào', 'Input VAT'),
  vatDue: msg('Đầu ra trừ đầu vào', 'Output less input'),
  month: msg('Theo tháng', 'By month'),
  footnote: msg(
    'Tổng hợp từ hóa đơn và giảm trừ đã ghi sổ, để đối chiếu. Đây không phải tờ khai thuế.',
    'Added up from posted invoices and credit notes, to check against. This is not a tax return.',
  ),
};

const accounts = { sales: 'receivable', outputVat: 'outputVat', purchases: 'payable', inputVat: 'inputVat' };
const figures = ['sales', 'outputVat', 'purchases', 'inputVat'] as const;

export default function VatScreen(params: PropsOf<typeof reportRoutes.vat>) {
  const go = useGo();
  const { money } = useFormat();
  const period = usePeriod(params, 'thisQuarter');
  return (
    <ReportScreen
      read={useRead('finance/vatSummary', period)}
      title={contract['finance/vatSummary'].title}
      subtitle={periodText(period)}
      controls={<PeriodPicker period={period} />}
    >
      {(vat) =>
        (vat.sales ?? vat.purchases) === undefined ? (
          <HiddenFigures />
        ) : (
          <>
            <Group footnote={m.footnote}>
              {figures.map((key) => (
                <Fact
                  key={key}
                  label={m[key]}
                  value={money(vat[key])}
                  {...go.to(ledgerRoutes.journal({ account: accounts[key], ...period }))}
                />
              ))}
              <Fact isStrong label={m.vatDue} value={money(vat.vatDue)} />
            </Group>
            {vat.months.length > 1 && (
              <Table
                items={vat.months.filter((month, index) => !index || month.sales || month.purchases)}
                pressOf={({ from, to }) => go.to(reportRoutes.vat({ from, to }))}
                columns={[
                  { as: 'title', label: m.month, width: 1, value: (month) => monthText(month.from) },
                  { as: 'number', label: m.outputVat, value: (month) => money(month.outputVat) },
                  { as: 'number', label: m.inputVat, value: (month) => money(month.inputVat) },
                  { as: 'figure', label: m.vatDue, value: (month) => money(month.vatDue) },
                ]}
              />
            )}
          </>
        )
      }
    </ReportScreen>
  );
}
