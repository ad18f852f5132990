import { contract } from '@erp/domain/contract';
import { unique } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { accountLabel } from '@erp/domain/ledger/accounts';
import type { Entry } from '@erp/domain/ledger/journal';
import { standardName } from '@erp/domain/setup/standard-names';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useMember } from '../../data/use-client';
import { ListScreen } from '../../kit/list-screen';
import { PeriodPicker, usePeriod } from '../../kit/period-picker';
import { PickBox } from '../../kit/pick-field';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { words } from '../../ui/language';
import { Inline, Stack } from '../../ui/layout';
import { size } from '../../ui/theme';
import { ledgerRoutes as routes, ledgerWords } from './routes';
import { accountSource } from './sources';

const m = {
  empty: msg('Kỳ này chưa có bút toán nào', 'No entries in this period'),
  emptyDetail: msg('Mỗi chứng từ tự ghi bút toán của nó vào đây.', 'Each document posts its own entry here.'),
};
const views = { all: words.all, manual: msg('Ghi tay', 'Manual') };

const titleOf = ({ memo, lines }: Entry) =>
  memo ?? lines.find((line) => line.partyName)?.partyName ?? standardName(lines[0]?.accountName ?? '');

const codesOn = (sign: number) => (entry: Entry) =>
  unique(entry.lines.flatMap(({ amount = 0, accountCode }) => (amount * sign > 0 ? accountCode : []))).join(', ');

export default function JournalScreen({ account, view = 'all', ...dates }: PropsOf<typeof routes.journal>) {
  const go = useGo();
  const format = useFormat();
  const period = usePeriod(dates, 'sixMonths');
  const manual = view === 'manual' || undefined;
  return (
    <ListScreen
      name="journal/list"
      input={{ account, manual, ...period }}
      title={contract['journal/list'].title}
      action={
        useMember().mayCall('journal/post') && { label: ledgerWords.newEntry, icon: Plus, ...go.to(routes.newEntry()) }
      }
      filters={
        <Inline>
          <PeriodPicker period={period} />
          <Chips
            label={words.status}
            options={views}
            value={manual ? 'manual' : 'all'}
            onChange={(chosen) => go.setParams({ view: chosen })}
          />
        </Inline>
      }
      isFiltered={Boolean(account ?? manual)}
      header={
        <Stack style={{ maxWidth: size.pane }}>
          <PickBox
            label={accountLabel}
            source={accountSource}
            placeholder={words.all}
            value={account}
            onChange={(key) => go.setParams({ account: key ?? undefined })}
          />
        </Stack>
      }
      empty={{ icon: BookOpen, title: m.empty, detail: m.emptyDetail }}
      open={({ id }) => routes.entry({ id })}
      columns={[
        { as: 'detail', label: words.date, value: (entry) => format.date(entry.date) },
        { as: 'detail', label: ledgerWords.document, value: (entry) => entry.reference },
        { as: 'title', label: ledgerWords.memo, width: 2.4, value: titleOf },
        { as: 'text', label: ledgerWords.debit, value: codesOn(1) },
        { as: 'text', label: ledgerWords.credit, value: codesOn(-1) },
        { as: 'figure', label: ledgerWords.amount, width: 1.4, value: (entry) => format.money(entry.amount) },
      ]}
    />
  );
}
