import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { accountLabel } from '@erp/domain/ledger/accounts';
import { statementLabels } from '@erp/domain/reports/statements';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../kit/period-picker';
import type { PropsOf } from '../../kit/routes';
import { Table } from '../../kit/table';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Fact } from '../../ui/row';
import { useLayout } from '../../ui/theme';
import { ledgerRoutes, ledgerWords } from '../ledger/routes';
import { accountTitle } from '../ledger/sources';
import { HiddenFigures } from './hidden-figures';
import type { reportRoutes } from './routes';

const m = {
  debit: msg('Nợ {amount}', '{amount} Dr'),
  credit: msg('Có {amount}', '{amount} Cr'),
  turnover: msg('Tổng phát sinh', 'Turnover of all accounts'),
};

export default function TrialBalanceScreen(params: PropsOf<typeof reportRoutes.trialBalance>) {
  const go = useGo();
  const { money } = useFormat();
  const { hasTables } = useLayout();
  const period = usePeriod(params);
  const sided = (balance = 0) =>
    balance ? m[balance > 0 ? 'debit' : 'credit']({ amount: money(Math.abs(balance)) }) : '–';
  const open = ({ key }: { key: string }) => go.to(ledgerRoutes.journal({ account: key, ...period }));
  return (
    <ReportScreen
      read={useRead('finance/trialBalance', period)}
      width="dashboard"
      title={contract['finance/trialBalance'].title}
      subtitle={periodText(period)}
      controls={<PeriodPicker period={period} />}
    >
      {(trial) => {
        if (trial.debit === undefined) return <HiddenFigures />;
        const used = trial.accounts.filter(({ opening, debit, credit }) => opening || debit || credit);
        const sides = ['debit', 'credit'] as const;
        return hasTables ? (
          <Table<(typeof used)[number]>
            items={used}
            pressOf={open}
            columns={[
              { as: 'title', label: accountLabel, width: 1.5, value: accountTitle },
              { as: 'number', label: statementLabels.opening, value: (account) => sided(account.opening) },
              ...sides.map((side) => ({
                as: 'number' as const,
                label: ledgerWords[side],
                value: (account: (typeof used)[number]) => money(account[side] || undefined) ?? '–',
                total: () => money(trial[side]),
              })),
              { as: 'number', label: statementLabels.closing, value: (account) => sided(account.closing) },
            ]}
          />
        ) : (
          <>
            <Group title={m.turnover}>
              {sides.map((side) => (
                <Fact key={side} isStrong label={ledgerWords[side]} value={money(trial[side])} />
              ))}
            </Group>
            {used.map((account) => (
              <Group key={account.key} title={accountTitle(account)}>
                <Fact label={statementLabels.opening} value={sided(account.opening)} />
                {sides.map((side) => (
                  <Fact key={side} label={ledgerWords[side]} value={money(account[side] || undefined)} />
                ))}
                <Fact isStrong label={statementLabels.closing} value={sided(account.closing)} {...open(account)} />
              </Group>
            ))}
          </>
        );
      }}
    </ReportScreen>
  );
}
