import { auditLabel } from '@erp/domain/admin/contract';
import { msg } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useRead } from '../../data/use-read';
import { ListScreen } from '../../kit/list-screen';
import { Picker } from '../../kit/picker';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { joined, words } from '../../ui/language';
import { Inline } from '../../ui/layout';
import { adminWords, userSource } from './labels';
import { adminRoutes as routes } from './routes';

const m = {
  subtitle: msg('Tìm theo đúng số chứng từ hoặc tên bản ghi', 'Search by a record’s exact number or name'),
  everyone: msg('Mọi người', 'Everyone'),
  clear: msg('Bỏ lọc', 'Clear filters'),
  action: msg('Thao tác', 'Action'),
  time: msg('Thời gian', 'Time'),
  refused: msg('Bị từ chối', 'Refused'),
};

export default function AuditScreen({ userId, recordId }: PropsOf<typeof routes.audit>) {
  const go = useGo();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const person = useRead('users/get', userId ? { id: userId } : undefined).data;
  const isFiltered = Boolean(userId ?? recordId);
  return (
    <ListScreen
      name="audit/list"
      input={{ userId, recordId }}
      title={auditLabel}
      subtitle={m.subtitle}
      empty={{ icon: ScrollText, title: adminWords.none }}
      isFiltered={isFiltered}
      filters={
        <Inline>
          <Button icon={UserRound} label={person?.fullName ?? m.everyone} onPress={() => setPicking(true)} />
          {isFiltered && (
            <Button
              kind="plain"
              icon={X}
              label={m.clear}
              onPress={() => go.setParams({ userId: undefined, recordId: undefined })}
            />
          )}
          {isPicking && (
            <Picker
              title={userLabel}
              source={{ ...userSource, input: {} }}
              onPick={({ id }) => go.setParams({ userId: id })}
              onClose={() => setPicking(false)}
            />
          )}
        </Inline>
      }
      open={({ id }) => routes.auditEntry({ id })}
      columns={[
        { as: 'title', label: m.action, width: 3, value: (entry) => joined(entry.title, entry.recordName) },
        { as: 'detail', label: userLabel, width: 1.6, value: (entry) => entry.userName },
        { as: 'detail', label: m.time, width: 1.6, value: (entry) => format.instant(entry.at) },
        { as: 'status', label: words.status, value: (entry) => entry.refused && { tone: 'bad', label: m.refused } },
      ]}
    />
  );
}
