import { dateText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { bucketLabels, buckets, type Bucket } from '@erp/domain/finance/aging';
import { debtLabels, type DebtKind } from '@erp/domain/finance/debts';
import { useRead } from '../../data/use-read';
import { NotLoaded } from '../../kit/loaded';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { BarRow } from '../../ui/charts/bar-row';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Fact } from '../../ui/row';
import type { Tone } from '../../ui/theme';
import { financeRoutes, financeWords } from '../finance/routes';

const title = msg('{kind} theo số ngày quá hạn · {date}', '{kind} by days overdue · {date}');

const tones: Record<Bucket, Tone> = {
  notDue: 'accent',
  days0to30: 'warning',
  days31to60: 'warning',
  days61to90: 'bad',
  over90: 'bad',
};

export function AgingBars({ kind, asOf }: { kind: DebtKind; asOf: string }) {
  const go = useGo();
  const { money } = useFormat();
  const read = useRead('finance/aging', { kind, asOf });
  const aging = read.data;
  if (!aging) return <NotLoaded read={read} />;
  const { total, credits } = aging;
  if (total === undefined) return null;
  return (
    <Group title={title({ kind: debtLabels[kind], date: dateText(asOf) })}>
      <Fact
        isStrong
        label={words.total}
        value={money(total)}
        {...go.to(financeRoutes.invoices({ kind, asOf, view: 'unpaid' }))}
      />
      {total > 0 &&
        buckets.map((bucket) => (
          <BarRow
            key={bucket}
            label={bucketLabels[bucket]}
            figure={money(aging[bucket])}
            share={(aging[bucket] ?? 0) / total}
            tone={tones[bucket]}
            {...go.to(financeRoutes.invoices({ kind, asOf, view: bucket }))}
          />
        ))}
      <Fact
        label={financeWords.credits}
        value={money(credits || undefined)}
        {...go.to(financeRoutes.payments({ kind, view: 'unused' }))}
      />
    </Group>
  );
}
