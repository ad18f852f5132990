import { manages } from '@erp/domain/core/access';
import { found, notAllowed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { activeStaff } from '../identity/administrators';
import { getParty } from '../parties/read-parties';

const m = {
  notOwn: msg(
    'Chỉ người phụ trách hoặc quản lý bán hàng mới làm được việc này.',
    'Only its owner or a sales manager may do this.',
  ),
  salesPerson: msg('Nhân viên kinh doanh', 'Sales person'),
  archivedCustomer: msg(
    '{name} đã ngừng giao dịch. Hãy chọn khách hàng khác.',
    '{name} is archived. Choose another customer.',
  ),
};

/** Looked up for each row of a page, so that the page's own order decides the plan. */
export const customerName = sql<string>`(select name from parties where id = customer_id)`.as('customerName');
export const ownerName = sql<string>`(select full_name from users where id = owner_id)`.as('ownerName');

export function requireOwnOrManager(ctx: Ctx, ownerId: string): void {
  if (ownerId !== ctx.user.id && !ctx.may(manages('sales'))) throw notAllowed(m.notOwn);
}

export async function activeCustomer(ctx: Ctx, id: string) {
  const customer = await getParty(ctx, 'customer', id);
  if (customer.archived) throw refused('archived', m.archivedCustomer(customer), { field: 'customerId' });
  return customer;
}

const salesPeople = (ctx: Ctx) =>
  activeStaff(ctx)
    .select(['users.id', 'users.fullName'])
    .where(sql<boolean>`'sales' = any(roles.modules)`);

export const listSalesPeople: UseCase<'salesPeople/list'> = (ctx, page) =>
  pageOfRows(salesPeople(ctx).where(foldsToWords(['users.fullName'], page.search)), page, {
    by: ['users.fullName', 'users.id'],
  });

type Owned = { customerId: string; ownerId: string };

/** What opportunities and appointments share: who may change one, and whom it may name. */
export async function checkOwned(ctx: Ctx, before: Owned | undefined, { customerId, ownerId }: Owned): Promise<void> {
  requireOwnOrManager(ctx, before?.ownerId ?? ownerId);
  requireOwnOrManager(ctx, ownerId);
  if (customerId !== before?.customerId) await activeCustomer(ctx, customerId);
  if (ownerId !== before?.ownerId && ownerId !== ctx.user.id)
    found(await salesPeople(ctx).where('users.id', '=', ownerId).executeTakeFirst(), m.salesPerson);
}
