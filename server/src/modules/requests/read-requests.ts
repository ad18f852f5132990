import { found } from '@erp/domain/core/refusal';
import type { Text } from '@erp/domain/core/text';
import { requestLabel, type Request } from '@erp/domain/requests/entities';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { visibleApproval, visibleApprovals } from '../approvals/get-approval';
import { fileIdsOf } from '../files/attach';
import type { RequestRow } from './tables';

const requests = (ctx: Ctx) =>
  ctx.db
    .selectFrom('requests')
    .innerJoin('approvals', 'approvals.id', 'requests.approvalId')
    .selectAll('requests')
    .select(['approvals.title', 'approvals.urgent', fileIdsOf('requests.id').as('photoIds')]);

const presented = (ctx: Ctx, row: RequestRow & { title: Text; urgent: boolean; photoIds: string[] }): Request => ({
  ...row,
  date: row.from,
  title: row.title[ctx.language],
});

export const requestById = async (ctx: Ctx, id: string) =>
  presented(ctx, found(await requests(ctx).where('requests.id', '=', id).executeTakeFirst(), requestLabel));

export const getRequest: UseCase<'requests/get'> = async (ctx, { id }) => {
  const [request, approval] = await Promise.all([requestById(ctx, id), visibleApproval(ctx, 'refId', id)]);
  return found(approval && request, requestLabel);
};

export async function visibleRequests(ctx: Ctx, ids: string[]) {
  const visibleIds = (await visibleApprovals(ctx, ids, 'refId')).map((approval) => approval.refId);
  const rows = await requests(ctx).where('requests.id', '=', anyOf(visibleIds)).execute();
  return rows.map((row) => presented(ctx, row));
}

export const listRequests: UseCase<'requests/list'> = async (ctx, { type, status, ...input }) => {
  const mine = requests(ctx)
    .where((eb) => eb.and({ userId: ctx.user.id, 'requests.type': type, 'requests.status': status }))
    .where(foldsToWords(['number', 'trip'], input.search));
  const page = await pageOfRows(mine, input, { by: ['requests.createdAt', 'requests.id'], descending: true });
  return { ...page, rows: page.rows.map((row) => presented(ctx, row)) };
};
