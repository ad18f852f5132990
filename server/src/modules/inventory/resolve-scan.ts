import { barcodeKey, itemFields } from '@erp/domain/inventory/items';
import type { UseCase } from '../../kernel/handlers';
import { itemsOf } from './read-items';

export const resolveScan: UseCase<'scan/resolve'> = async (ctx, { code }) => {
  const byBarcode = itemsOf(ctx)
    .innerJoin('itemCodes', 'itemCodes.itemId', 'items.id')
    .where('itemCodes.code', '=', barcodeKey(code));
  const item =
    (ctx.sees(itemFields.barcode) && (await byBarcode.executeTakeFirst())) ||
    (await itemsOf(ctx).where('sku', '=', code).executeTakeFirst());
  return { matches: item ? [{ item }] : [] };
};
