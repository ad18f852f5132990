import { durationText } from '@erp/domain/attendance/shifts';
import { timesheetFigureLabels as labels, type TimesheetFigure } from '@erp/domain/attendance/timesheet';
import { daysText, hoursText } from '@erp/domain/calendar/work-calendar';
import type { Output } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import List from 'lucide-react-native/icons/list';
import type { Read } from '../../data/use-read';
import { NotLoaded } from '../../kit/loaded';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Stack } from '../../ui/layout';
import { Fact, Row } from '../../ui/row';
import { Tile, Tiles } from '../../ui/tile';
import { dayText, shiftStatus, useTimesText } from './labels';
import { MonthStepper } from './month-stepper';
import { attendanceRoutes as routes, attendanceWords } from './routes';

const noShifts = msg('Tháng này chưa có ca nào.', 'There are no shifts in this month.');

const inHours: TimesheetFigure[] = ['nightHours', 'workingOvertime', 'restOvertime', 'holidayOvertime'];
const inDays: TimesheetFigure[] = ['annualLeave', 'sickLeave', 'unpaidLeave', 'otherLeave'];

function Month({ id, totals, dailyMinutes, shifts }: Output<'attendance/month'>) {
  const go = useGo();
  const timesText = useTimesText();
  const extras = [...inHours, ...inDays].filter((figure) => totals[figure] !== '0');
  return (
    <>
      <Tiles>
        <Tile label={labels.days} figure={totals.days} />
        <Tile label={labels.hours} figure={durationText(dailyMinutes.reduce((total, minutes) => total + minutes))} />
      </Tiles>
      {extras.length > 0 && (
        <Group>
          {extras.map((figure) => (
            <Fact
              key={figure}
              label={labels[figure]}
              value={(inDays.includes(figure) ? daysText : hoursText)(totals[figure])}
            />
          ))}
        </Group>
      )}
      <Group footnote={shifts.length ? undefined : noShifts}>
        {shifts.map((shift) => (
          <Row
            key={shift.id}
            title={dayText(shift.date)}
            detail={timesText(shift)}
            figure={shift.state === 'closed' ? durationText(shift.minutes) : undefined}
            status={shiftStatus(shift)}
            {...go.to(routes.shift({ id: shift.id }))}
          />
        ))}
        <Row icon={List} iconTone="quiet" title={attendanceWords.punches} {...go.to(routes.punches({ userId: id }))} />
      </Group>
    </>
  );
}

export const MonthHistory = ({ month, read }: { month: string; read: Read<Output<'attendance/month'>> }) => (
  <Stack gap={3}>
    <MonthStepper month={month} />
    {read.data ? <Month {...read.data} /> : <NotLoaded read={read} />}
  </Stack>
);
