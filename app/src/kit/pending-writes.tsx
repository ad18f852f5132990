import { operationOf, type QueuedName } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { mentions, type OutboxEntry } from '../data/outbox-entry';
import { useOutboxEntries } from '../data/use-client';
import { Group } from '../ui/group';
import { Row, type RowProps } from '../ui/row';
import { outboxRoute } from './shared-routes';
import { useGo } from './use-go';

export const outboxLabels = {
  waiting: msg('Chờ gửi', 'Waiting to send'),
  refused: msg('Cần xử lý', 'Needs attention'),
};

const MOST_SHOWN = 4;
const andMore = msg('Và {count} việc chưa gửi khác', 'And {count} more not yet sent');

export function entryRow({ name, summary, refusal }: OutboxEntry): RowProps {
  const { title } = operationOf(name);
  return {
    title: summary ?? title,
    detail: summary && title,
    status: refusal ? { tone: 'bad', label: outboxLabels.refused } : { tone: 'accent', label: outboxLabels.waiting },
  };
}

/** The unsent writes of these operations, optionally only those that mention one record. */
export const usePendingWrites = (names: readonly QueuedName[], about?: string) =>
  useOutboxEntries().filter((entry) => names.includes(entry.name) && (!about || mentions(entry, about)));

/** Shows unsent writes where their records will be. */
export function PendingWrites({ names, about }: { names: readonly QueuedName[]; about?: string }) {
  const go = useGo();
  const entries = usePendingWrites(names, about);
  if (!entries.length) return null;
  return (
    <Group>
      {entries.slice(-MOST_SHOWN).map((entry) => (
        <Row key={entry.clientId} {...entryRow(entry)} {...go.to(outboxRoute())} />
      ))}
      {entries.length > MOST_SHOWN && (
        <Row title={andMore({ count: entries.length - MOST_SHOWN })} {...go.to(outboxRoute())} />
      )}
    </Group>
  );
}
