import { either, manages, worksIn } from '../core/access';
import { command, query } from '../core/operation';
import { nothing } from '../core/schemas';
import { msg } from '../core/text';
import { calendarLabel, workCalendar } from './work-calendar';

export const calendarContract = {
  'calendar/get': query({
    title: calendarLabel,
    access: 'member',
    input: nothing,
    output: workCalendar,
  }),
  'calendar/save': command({
    title: msg('Lưu lịch làm việc', 'Save the work calendar'),
    access: either(worksIn('admin'), manages('hr')),
    input: workCalendar.partial(),
    output: workCalendar,
  }),
};
