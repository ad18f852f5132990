import type { Handler } from '../../kernel/handlers';
import { foundCompany } from '../identity/found-company';
import { saveLocation, saveWarehouse } from '../inventory/warehouses';
import { openBooks } from '../ledger/open-books';

export const createCompany: Handler<'company/create'> = async (session, input) => {
  const ctx = await foundCompany(session, input);
  await openBooks(ctx);
  const warehouse = await saveWarehouse(ctx, { name: input.warehouseName });
  await saveLocation(ctx, { warehouseId: warehouse.id, code: 'A1' });
  return ctx.company;
};
