import { timesheetLabel } from '@erp/domain/attendance/timesheet';
import { msg } from '@erp/domain/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useRead } from '../../data/use-read';
import type { PropsOf } from '../../kit/routes';
import { ReadContext, Screen } from '../../kit/screen';
import { useGo } from '../../kit/use-go';
import { MonthHistory } from './month-history';
import { useMonth } from './month-stepper';
import { attendanceRoutes as routes } from './routes';

const addShift = msg('Thêm ca bị thiếu', 'Add a missing shift');

export default function PersonMonthScreen({ userId, ...props }: PropsOf<typeof routes.person>) {
  const go = useGo();
  const month = useMonth(props.month);
  const read = useRead('attendance/month', { userId, month });
  return (
    <ReadContext value={read}>
      <Screen
        width="form"
        title={read.data?.fullName ?? timesheetLabel}
        action={
          read.data?.canCorrect && { label: addShift, icon: Plus, kind: 'soft', ...go.to(routes.newShift({ userId })) }
        }
      >
        <MonthHistory month={month} read={read} />
      </Screen>
    </ReadContext>
  );
}
