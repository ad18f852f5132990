import { wallClock } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { NEAR_EXPIRY_DAYS } from '@erp/domain/inventory/lots';
import type { CompanyCtx } from '../../kernel/context';
import type { Job } from '../../kernel/jobs';
import { raiseAlert } from '../notifications/notify';
import { countExpiring } from './read-lots';

/** Alerts that a new day brings wait for the morning, so that nobody is woken at midnight. */
export const isDaytime = (ctx: CompanyCtx): boolean => wallClock(ctx.now, ctx.company.timeZone).time >= '07:00';

const m = {
  title: msg('Có hàng cận hạn hoặc hết hạn', 'Lots near or past expiry'),
  body: msg(
    'Số lô đã hết hạn: {expired}. Sẽ hết hạn trong {days} ngày: {near}.',
    'Lots expired: {expired}. Expiring within {days} days: {near}.',
  ),
};

/** One alert a day, for as long as any lot in stock is near or past its expiry. */
export const expiryAlert: Job = {
  name: 'expiryAlert',
  everyMinutes: 60,
  async run(ctx) {
    if (!isDaytime(ctx)) return;
    const counts = await countExpiring(ctx);
    if (!counts.expired && !counts.near) return;
    const isFirstToday = await ctx.db
      .insertInto('expiryAlerts')
      .values({ date: ctx.today })
      .onConflict((conflict) => conflict.doNothing())
      .returning('date')
      .executeTakeFirst();
    if (!isFirstToday) return;
    const body = m.body({ ...counts, days: NEAR_EXPIRY_DAYS });
    await raiseAlert(ctx, 'expiry', { title: m.title, body, refType: 'expiringLots', refId: ctx.company.id });
  },
};
