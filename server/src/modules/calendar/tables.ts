import type { WorkCalendar } from '@erp/domain/calendar/work-calendar';
import type { Generated } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    workCalendars: { companyId: Generated<string>; settings: Partial<WorkCalendar> };
  }
}
