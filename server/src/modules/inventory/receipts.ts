import { unique } from '@erp/domain/core/collections';
import { notFound } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import { lockItems } from './load-stock';

export const receiptLineLabel = msg('Dòng phiếu nhập', 'Receipt line');

/** Moves that brought goods in, each net of the reversals, returns and cost corrections that name it. */
export const receiptsOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('stockMoves as receipt')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('stockMoves as later')
          .select([
            sql<string>`receipt.qty + coalesce(sum(later.qty), 0)`.as('netQty'),
            sql<number>`(receipt.value + coalesce(sum(later.origin_value), 0))::bigint`.as('netValue'),
          ])
          .whereRef('later.originId', '=', 'receipt.id')
          .as('net'),
      (join) => join.onTrue(),
    )
    .select(['receipt.id', 'receipt.voucherId', 'receipt.itemId', 'net.netQty', 'net.netValue'])
    .where('receipt.type', '=', 'receipt')
    .where('receipt.originId', 'is', null);

/** Locks the receipts' items first, so that their net figures hold until the transaction ends. */
export async function lockReceipts(ctx: Ctx, moveIds: readonly string[]) {
  const receipts = receiptsOf(ctx).where('receipt.id', '=', anyOf(moveIds));
  const itemIds = (await receipts.execute()).map((receipt) => receipt.itemId);
  if (itemIds.length !== unique(moveIds).length) throw notFound(receiptLineLabel);
  await lockItems(ctx, itemIds);
  return receipts.execute();
}
