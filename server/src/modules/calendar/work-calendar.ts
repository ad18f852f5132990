import { defaultCalendar, type WorkCalendar } from '@erp/domain/calendar/work-calendar';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { json } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';

export async function calendarOf(ctx: Ctx): Promise<WorkCalendar> {
  const saved = await ctx.db.selectFrom('workCalendars').select('settings').executeTakeFirst();
  return { ...defaultCalendar(ctx.language), ...saved?.settings };
}

export const saveCalendar: UseCase<'calendar/save'> = async (ctx, changes) => {
  await ctx.db
    .insertInto('workCalendars')
    .values({ settings: json(changes) })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet({ settings: sql`work_calendars.settings || excluded.settings` }),
    )
    .execute();
  return calendarOf(ctx);
};
