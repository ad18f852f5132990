import { found } from '@erp/domain/core/refusal';
import type { VoucherInput } from '@erp/domain/inventory/vouchers';
import { partyLabels } from '@erp/domain/parties/entities';
import { match } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { postCount } from './count-stock';
import { eachLine, type ForEachLine } from './each-line';
import { issueStock } from './issue-stock';
import { postVoucher, type VoucherHeader } from './post-voucher';
import { receiveStock } from './receive-stock';
import { mindingReserved } from './reserved-stock';
import { StockBook } from './stock-book';
import { transferStock } from './transfer-stock';

async function requireSupplier(ctx: Ctx, id: string) {
  const supplier = ctx.db.selectFrom('parties').select('id').where('id', '=', id).where('kind', '=', 'supplier');
  found(await supplier.executeTakeFirst(), partyLabels.supplier);
}

async function postLines(ctx: Ctx, input: VoucherInput, forEach: ForEachLine) {
  const { id, at, note, person } = input;
  if (input.type === 'count_adjust') return postCount(ctx, input.lines, { id, at, note, person }, forEach);
  if (input.type === 'receipt' && input.supplierId) await requireSupplier(ctx, input.supplierId);

  const book = await StockBook.open(ctx, input.lines, at);
  const header = match<typeof input, VoucherHeader>(input)
    .with({ type: 'receipt' }, ({ lines, purpose = 'purchase', supplierId }) => {
      forEach(lines, (line) => receiveStock(book, line));
      return { purpose, partyId: purpose === 'purchase' ? supplierId : null };
    })
    .with({ type: 'issue' }, ({ lines, purpose = 'ownUse', useReserved }) => {
      mindingReserved(book, useReserved, () => forEach(lines, (line) => issueStock(ctx, book, line)));
      return { purpose };
    })
    .with({ type: 'transfer' }, ({ lines }) => {
      forEach(lines, (line) => transferStock(ctx, book, line));
      return { purpose: 'transfer' };
    })
    .exhaustive();
  return postVoucher(ctx, book, { id, note, person, ...header });
}

export const postStockVoucher: UseCase<'vouchers/post'> = (ctx, input) => postLines(ctx, input, eachLine);

export const moveStock: UseCase<'stock/move'> = async (ctx, input) => {
  // The input is both the header and the one line, whichever its type.
  const voucher = await postLines(ctx, { lines: [input], ...input } as VoucherInput, (lines, work) => lines.map(work));
  return { onHand: voucher.moves.at(-1)?.onHandAfter ?? '0', ...voucher };
};
