import type { calendarContract } from '@erp/domain/calendar/contract';
import type { ServerModule } from '../../kernel/handlers';
import { calendarOf, saveCalendar } from './work-calendar';

export const calendar: ServerModule<typeof calendarContract> = {
  handlers: { 'calendar/get': calendarOf, 'calendar/save': saveCalendar },
};
