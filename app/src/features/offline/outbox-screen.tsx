import { msg } from '@erp/domain/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { heldAmong, type OutboxEntry } from '../../data/outbox-entry';
import { useClient, useOutboxEntries } from '../../data/use-client';
import { entryRow, outboxLabels } from '../../kit/pending-writes';
import { useFeatures } from '../../kit/routes';
import { Screen } from '../../kit/screen';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { joined, words } from '../../ui/language';
import { Columns, Stack } from '../../ui/layout';
import { usePrompts } from '../../ui/prompts';
import { Row } from '../../ui/row';
import { Empty } from '../../ui/states';
import { space } from '../../ui/theme';

const m = {
  title: msg('Việc chưa gửi', 'Unsent work'),
  allSent: msg('Mọi việc đã được gửi', 'Everything has been sent'),
  sendNow: msg('Gửi ngay', 'Send now'),
  safe: msg(
    'Đã lưu trên máy này và sẽ tự gửi theo thứ tự khi có kết nối.',
    'These are saved on this device, and go out by themselves, in order, when there is a connection.',
  ),
  held: msg('Chờ một việc cần xử lý ở trên', 'Held until the one above is mended'),
  discard: {
    title: msg('Bỏ việc này?', 'Discard this?'),
    detail: msg(
      'Máy chủ chưa ghi nhận nó, và sẽ không bao giờ ghi nhận.',
      'The server has not recorded it, and never will.',
    ),
    yes: msg('Bỏ hẳn', 'Discard for good'),
    isDangerous: true,
  },
};

function EntryRow({ entry, isHeld }: { entry: OutboxEntry; isHeld?: boolean }) {
  const { title, detail } = entryRow(entry);
  return (
    <Row
      title={title}
      detail={joined(detail, useFormat().instant(new Date(entry.createdAt).toISOString()), isHeld && m.held)}
    />
  );
}

function Refused({ entry }: { entry: OutboxEntry }) {
  const go = useGo();
  const { outbox } = useClient();
  const { confirm } = usePrompts();
  const origin = useFeatures().screens.find(({ name }) => name === entry.origin?.name);
  const edit = entry.contentType
    ? {}
    : go.to(origin && { ...origin, params: { ...entry.origin?.params, retry: entry.clientId } });
  return (
    <Stack>
      <EntryRow entry={entry} />
      <Stack gap={3} style={{ padding: space(4), paddingTop: 0 }}>
        <Banner tone="bad" label={entry.refusal?.message ?? ''} />
        <Columns least={120}>
          {edit.onPress && <Button label={words.edit} {...edit} />}
          <Button
            kind="danger"
            label={words.discard}
            onPress={() => void confirm(m.discard).then((yes) => (yes ? outbox.discard(entry.clientId) : undefined))}
          />
        </Columns>
      </Stack>
    </Stack>
  );
}

export default function OutboxScreen() {
  const { outbox } = useClient();
  const entries = useOutboxEntries();
  const held = heldAmong(entries);
  const refused = entries.filter((entry) => entry.refusal);
  const waiting = entries.filter((entry) => !entry.refusal);
  return (
    <Screen title={m.title} width="form">
      {!entries.length && <Empty icon={CircleCheck} tone="good" title={m.allSent} />}
      {refused.length > 0 && (
        <Group title={outboxLabels.refused}>
          {refused.map((entry) => (
            <Refused key={entry.clientId} entry={entry} />
          ))}
        </Group>
      )}
      {waiting.length > 0 && (
        <Group
          title={outboxLabels.waiting}
          footnote={m.safe}
          action={{ label: m.sendNow, onPress: () => void outbox.send() }}
        >
          {waiting.map((entry) => (
            <EntryRow key={entry.clientId} entry={entry} isHeld={held.has(entry)} />
          ))}
        </Group>
      )}
    </Screen>
  );
}
