import { auditLabel } from '@erp/domain/admin/contract';
import { msg } from '@erp/domain/core/text';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { Screen } from '../../kit/screen';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Fact } from '../../ui/row';
import RecordHistory from './record-history';

const m = {
  by: msg('Người thực hiện', 'Done by'),
  record: msg('Bản ghi', 'Record'),
  open: msg('Mở', 'Open'),
  sent: msg('Giá trị đã gửi', 'Values sent'),
  refused: msg('Thao tác này bị từ chối và không thay đổi gì.', 'This was refused, and changed nothing.'),
};

export default function AuditEntryScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  return (
    <Loaded read={useRead('audit/get', { id })} title={auditLabel}>
      {({ title, at, refused, userId, userName, recordType, recordId, recordName, values }) => (
        <Screen title={title} subtitle={format.instant(at)}>
          {refused && <Banner tone="warning" label={m.refused} />}
          <Group>
            <Fact label={m.by} value={userName} {...go.toRecord('user', userId)} />
            {recordType && recordId ? (
              <Fact label={m.record} value={recordName ?? m.open} {...go.toRecord(recordType, recordId)} />
            ) : (
              <Fact label={m.record} value={recordName} />
            )}
          </Group>
          {values.length > 0 && (
            <Group title={m.sent}>
              {values.map((fact, index) => (
                <Fact key={index} {...fact} />
              ))}
            </Group>
          )}
          {recordId && <RecordHistory id={recordId} />}
        </Screen>
      )}
    </Loaded>
  );
}
