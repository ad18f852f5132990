import type { Presence } from '@erp/domain/attendance/timesheet';
import { wallClock } from '@erp/domain/core/dates';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { holdsWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { awaitingReview } from './read-punches';
import { isOfToday } from './read-shifts';
import { punchingTeam } from './team';

/** The caller's people, each with their latest shift of today. */
function board(ctx: Ctx) {
  const latest = ctx.db
    .selectFrom('shifts')
    .distinctOn('userId')
    .select(['userId', 'startedAt', 'endedAt', 'state'])
    .where(isOfToday(ctx))
    .orderBy('userId')
    .orderBy('startedAt', 'desc');
  const isAfternoon = wallClock(ctx.now, ctx.company.timeZone).time >= '12:00';
  const onLeave = ctx.db
    .selectFrom('leaveHalves')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select('requests.userId')
    .where((eb) => eb.and({ date: ctx.today, isAfternoon, status: 'approved' }));
  const presence = sql<Presence>`case when state = 'open' then 'in' when state = 'closed' then 'out'
    when users.id in ${onLeave} then 'leave' else 'absent' end`;

  const people = punchingTeam(ctx)
    .leftJoin(latest.as('latest'), 'latest.userId', 'users.id')
    .leftJoin('workSites', 'workSites.id', 'users.siteId')
    .select([
      'users.id',
      'fullName',
      'searchText',
      'workSites.name as siteName',
      'startedAt',
      'endedAt',
      presence.as('presence'),
    ]);
  return ctx.db.selectFrom(people.as('people'));
}

export const listPresence: UseCase<'attendance/listPresence'> = (ctx, { presence, ...input }) =>
  pageOfRows(
    board(ctx)
      .selectAll()
      .where((eb) => eb.and({ presence }))
      .where(holdsWords('searchText', input.search)),
    input,
    { by: ['fullName', 'id'] },
  );

export const countTeam: UseCase<'attendance/teamCounts'> = async (ctx) => {
  const count = sql<number>`count(*)`.as('count');
  const [groups, reviews] = await Promise.all([
    board(ctx).select(['presence', count]).groupBy('presence').execute(),
    awaitingReview(ctx).select(count).executeTakeFirstOrThrow(),
  ]);
  const people = { in: 0, out: 0, leave: 0, absent: 0 };
  for (const group of groups) people[group.presence] = group.count;
  return { people, toReview: reviews.count };
};
