import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { upTo } from '@erp/domain/reports/periods';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Columns, Stack } from '../../ui/layout';
import { Fact } from '../../ui/row';
import { ledgerRoutes } from '../ledger/routes';
import { accountTitle } from '../ledger/sources';
import { AsOfBox, useAsOf } from './as-of';
import { HiddenFigures } from './hidden-figures';
import { reportRoutes } from './routes';

const m = {
  assets: msg('Tài sản', 'Assets'),
  liabilities: msg('Nợ phải trả', 'Liabilities'),
  equity: msg('Vốn chủ sở hữu', 'Equity'),
  profit: msg('Lãi lỗ lũy kế', 'Profit to date'),
  sources: msg('Tổng nguồn vốn', 'Liabilities and equity'),
};

export default function BalanceSheetScreen(params: { asOf?: string }) {
  const go = useGo();
  const { money } = useFormat();
  const asOf = useAsOf(params);
  return (
    <ReportScreen
      read={useRead('finance/balanceSheet', { asOf })}
      width="dashboard"
      title={contract['finance/balanceSheet'].title}
      controls={<AsOfBox asOf={asOf} />}
    >
      {(sheet) => {
        if (sheet.profit === undefined) return <HiddenFigures />;
        const section = (key: 'assets' | 'liabilities' | 'equity') => (
          <Group title={m[key]}>
            {sheet[key].accounts.map((account) => (
              <Fact
                key={account.key}
                label={accountTitle(account)}
                value={money(account.balance || undefined)}
                {...go.to(ledgerRoutes.journal({ account: account.key, ...upTo(asOf) }))}
              />
            ))}
            {key === 'equity' && (
              <Fact label={m.profit} value={money(sheet.profit)} {...go.to(reportRoutes.profitAndLoss(upTo(asOf)))} />
            )}
            <Fact isStrong label={words.total} value={money(sheet[key].total)} />
          </Group>
        );
        return (
          <Columns least={380} gap={5}>
            {section('assets')}
            <Stack gap={5}>
              {section('liabilities')}
              {section('equity')}
              <Group>
                <Fact
                  isStrong
                  label={m.sources}
                  value={money((sheet.liabilities.total ?? 0) + (sheet.equity.total ?? 0))}
                />
              </Group>
            </Stack>
          </Columns>
        );
      }}
    </ReportScreen>
  );
}
