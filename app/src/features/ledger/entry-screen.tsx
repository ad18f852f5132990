import { msg } from '@erp/domain/core/text';
import { entryLabel, type Entry } from '@erp/domain/ledger/journal';
import { standardName } from '@erp/domain/setup/standard-names';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { Screen } from '../../kit/screen';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { joined, words, type Label } from '../../ui/language';
import { Fact, Row } from '../../ui/row';
import { ReverseButton } from './reverse-button';
import { ledgerRoutes, ledgerWords } from './routes';
import { accountTitle } from './sources';

const m = {
  reversedBy: msg('Bút toán này đã được đảo', 'This entry has been reversed'),
  reverses: msg('Bút toán này đảo một bút toán trước', 'This reverses an earlier entry'),
};

function Lines({ title, lines }: { title?: Label; lines: Entry['lines'] }) {
  const go = useGo();
  const { money } = useFormat();
  if (!lines.length) return null;
  return (
    <Group title={title}>
      {lines.map(({ account, accountCode: code, accountName: name, categoryName, partyName, amount }, index) => (
        <Row
          key={index}
          title={accountTitle({ code, name })}
          detail={joined(categoryName && standardName(categoryName), partyName)}
          figure={money(amount && Math.abs(amount))}
          {...go.to(ledgerRoutes.journal({ account }))}
        />
      ))}
    </Group>
  );
}

export default function EntryScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  return (
    <Loaded read={useRead('journal/get', { id })} title={entryLabel}>
      {({ sourceType, sourceId, reversesId, reversedById, lines, ...entry }) => {
        const twinId = reversesId ?? reversedById;
        const onSide = (sign: number) => lines.filter((line) => Math.sign(line.amount ?? 0) === sign);
        return (
          <Screen title={entry.reference} subtitle={entryLabel}>
            <Group>
              {twinId && (
                <Row
                  icon={Undo2}
                  iconTone="warning"
                  title={reversesId ? m.reverses : m.reversedBy}
                  {...go.toRecord('entry', twinId)}
                />
              )}
              <Fact label={words.date} value={format.date(entry.date)} />
              <Fact label={ledgerWords.memo} value={entry.memo} />
              <Fact label={ledgerWords.enteredBy} value={entry.userName} />
              {sourceType !== 'entry' && (
                <Fact label={ledgerWords.document} value={entry.reference} {...go.toRecord(sourceType, sourceId)} />
              )}
            </Group>
            <Lines title={ledgerWords.debit} lines={onSide(1)} />
            <Lines title={ledgerWords.credit} lines={onSide(-1)} />
            <Lines lines={onSide(0)} />
            {sourceType === 'entry' && !twinId && mayCall('journal/reverse') && (
              <ReverseButton name="journal/reverse" id={id} />
            )}
          </Screen>
        );
      }}
    </Loaded>
  );
}
