import { punchFields, punchKindLabels, punchLabel } from '@erp/domain/attendance/punches';
import { methodLabels, siteFields } from '@erp/domain/attendance/sites';
import { msg } from '@erp/domain/core/text';
import Clock from 'lucide-react-native/icons/clock';
import { ListScreen } from '../../kit/list-screen';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { words } from '../../ui/language';
import { resultStatus } from './labels';
import { attendanceRoutes as routes, attendanceWords } from './routes';

const empty = { icon: Clock, title: msg('Chưa có lượt chấm công nào', 'No punches yet') };

export default function PunchesScreen({ userId }: PropsOf<typeof routes.punches>) {
  const format = useFormat();
  return (
    <ListScreen
      name="attendance/list"
      input={{ userId }}
      title={attendanceWords.punches}
      hasSearch={false}
      empty={empty}
      open={({ id }) => routes.punch({ id })}
      columns={[
        { as: 'title', label: punchLabel, width: 1, value: (row) => punchKindLabels[row.kind] },
        { as: 'detail', label: punchFields.at.label, value: (row) => format.instant(row.at) },
        { as: 'text', label: siteFields.method.label, value: (row) => methodLabels[row.method] },
        { as: 'detail', label: words.note, width: 2, value: (row) => row.doubt && row.message },
        { as: 'status', label: words.status, value: (row) => resultStatus(row.result) },
      ]}
    />
  );
}
