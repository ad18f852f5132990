import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { ledgerView, ledgerViewLabels } from '@erp/domain/ledger/journal';
import { standardName } from '@erp/domain/setup/standard-names';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useRead } from '../../data/use-read';
import { ListScreen } from '../../kit/list-screen';
import { PeriodPicker, periodText, usePeriod } from '../../kit/period-picker';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { words } from '../../ui/language';
import { Tile, Tiles } from '../../ui/tile';
import { financeRoutes } from '../finance/routes';
import { ledgerWords, type ledgerRoutes } from './routes';

const empty = msg('Kỳ này chưa có chứng từ nào', 'No documents in this period');

const figures = { revenue: 'revenue', cogs: 'cogs', opex: 'opex', cash_in: 'cashIn', cash_out: 'cashOut' } as const;
/** The dashboard's costs are these two together, so each is shown with the other. */
const costs = ['cogs', 'opex'] as const;

export default function DocumentsScreen({ category, ...params }: PropsOf<typeof ledgerRoutes.documents>) {
  const go = useGo();
  const format = useFormat();
  const period = usePeriod(params);
  const account = ledgerView.safeParse(params.account).data ?? 'revenue';
  const flows = useRead('finance/flows', category ? undefined : { ...period, by: 'month' }).data;
  const expense = useRead('finance/profitAndLoss', category ? period : undefined).data?.categories.find(
    ({ code }) => code === category,
  );
  const show = (view: string) => go.setParams({ account: view, category: undefined, open: undefined });
  const totals = costs.some((cost) => cost === account) ? costs : [account];
  return (
    <ListScreen
      name="ledgerEntries/list"
      input={{ account, category, ...period }}
      title={ledgerViewLabels[account]}
      subtitle={periodText(period)}
      hasSearch={false}
      filters={
        <Chips
          label={contract['ledgerEntries/list'].title}
          options={ledgerViewLabels}
          value={account}
          onChange={show}
        />
      }
      header={
        <>
          <PeriodPicker period={period} />
          <Tiles>
            {category
              ? expense && <Tile label={standardName(expense.name)} figure={format.money(expense.amount)} />
              : totals.map((view) => (
                  <Tile
                    key={view}
                    label={ledgerViewLabels[view]}
                    figure={format.money(flows?.[figures[view]])}
                    onPress={view === account ? undefined : () => show(view)}
                  />
                ))}
          </Tiles>
        </>
      }
      empty={{ icon: FileSearch, title: empty }}
      open={({ sourceType, sourceId: id }) =>
        sourceType === 'request' ? financeRoutes.staffDebt({ id }) : go.recordLink(sourceType, id)
      }
      columns={[
        {
          as: 'title',
          label: ledgerWords.memo,
          value: ({ partyName, memo, categoryName }) =>
            partyName ?? memo ?? (categoryName ? standardName(categoryName) : ledgerViewLabels[account]),
        },
        { as: 'detail', label: ledgerWords.document, value: (line) => line.reference },
        { as: 'detail', label: words.date, value: (line) => format.date(line.date) },
        account === 'opex' && {
          as: 'text',
          label: msg('Khoản mục', 'Category'),
          width: 1.4,
          value: ({ categoryName }) => categoryName && standardName(categoryName),
        },
        { as: 'figure', label: ledgerWords.amount, width: 1.3, value: (line) => format.money(line.amount) },
      ]}
    />
  );
}
