import { siteDraft, siteLabel } from '@erp/domain/attendance/sites';
import { found, parse } from '@erp/domain/core/refusal';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { newId, upsertRows } from '../../kernel/db/rows';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

const sites = (ctx: Ctx) => ctx.db.selectFrom('workSites').selectAll();

/** An archived site is as good as none. */
export const ownSite = (ctx: Ctx) =>
  sites(ctx).where('id', '=', ctx.user.siteId).where('archived', '=', false).executeTakeFirst();

export const listSites: UseCase<'sites/list'> = (ctx, { archived = false, ...input }) =>
  pageOfRows(
    sites(ctx)
      .select(sql<number>`(select count(*) from users where site_id = work_sites.id and active)`.as('staffCount'))
      .where('archived', '=', archived)
      .where(foldsToWords(['name'], input.search)),
    input,
    { by: ['name', 'id'] },
  );

export const getSite: UseCase<'sites/get'> = async (ctx, { id }) =>
  found(await sites(ctx).where('id', '=', id).executeTakeFirst(), siteLabel);

export const saveSite: UseCase<'sites/save'> = async (ctx, { id = newId(), ...changes }) => {
  const before = await sites(ctx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  const site = { id, archived: false, ...parse(siteDraft, { ...before, ...changes }) };
  await upsertRows(ctx.db, 'workSites', [site]);
  return site;
};
