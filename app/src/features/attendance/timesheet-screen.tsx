import {
  timesheetFigureLabels as labels,
  timesheetLabel,
  type TimesheetFigure,
  type TimesheetRow,
} from '@erp/domain/attendance/timesheet';
import { daysText, hoursText } from '@erp/domain/calendar/work-calendar';
import { sumDecimals } from '@erp/domain/core/numbers';
import { msg, type Text } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import { approvalTypeLabels } from '@erp/domain/identity/roles';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ListScreen } from '../../kit/list-screen';
import type { PropsOf } from '../../kit/routes';
import { useDownload } from '../../kit/use-command';
import { words } from '../../ui/language';
import { MonthStepper, useMonth } from './month-stepper';
import { attendanceRoutes as routes } from './routes';

const m = {
  export: msg('Xuất Excel', 'Export to Excel'),
  empty: msg('Bạn chưa phụ trách nhân viên nào', 'Nobody reports to you yet'),
  inReview: msg('{count} chờ xem xét', '{count} in review'),
};

function column(label: Text, unit: (figure: string) => Text, ...figures: TimesheetFigure[]) {
  const total = (rows: readonly TimesheetRow[]) =>
    unit(sumDecimals(rows.flatMap((row) => figures.map((figure) => row.totals[figure]))).toFixed());
  return { label, value: (row: TimesheetRow) => total([row]), total };
}

export default function TimesheetScreen(props: PropsOf<typeof routes.timesheet>) {
  const month = useMonth(props.month);
  const download = useDownload('attendance/exportTimesheet');
  return (
    <ListScreen
      name="attendance/timesheet"
      input={{ month }}
      title={timesheetLabel}
      hasExport={false}
      filters={<MonthStepper month={month} />}
      action={{
        label: m.export,
        icon: FileSpreadsheet,
        isBusy: download.isBusy,
        onPress: () => download.run({ month }),
      }}
      empty={{ icon: CalendarCheck, title: m.empty, action: false }}
      open={({ id }) => routes.person({ userId: id, month })}
      columns={[
        { as: 'title', label: userLabel, value: (row) => row.fullName },
        { as: 'detail', ...column(labels.days, daysText, 'days') },
        { as: 'figure', ...column(labels.hours, hoursText, 'hours') },
        { as: 'number', ...column(labels.nightHours, hoursText, 'nightHours') },
        {
          as: 'number',
          ...column(approvalTypeLabels.overtime, hoursText, 'workingOvertime', 'restOvertime', 'holidayOvertime'),
        },
        {
          as: 'number',
          ...column(approvalTypeLabels.leave, daysText, 'annualLeave', 'sickLeave', 'unpaidLeave', 'otherLeave'),
        },
        {
          as: 'status',
          label: words.status,
          width: 1.2,
          value: ({ totals }) =>
            totals.inReview !== '0' && { tone: 'warning', label: m.inReview({ count: totals.inReview }) },
        },
      ]}
    />
  );
}
