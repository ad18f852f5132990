import { addDays } from '@erp/domain/core/dates';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import { credit, debit, postEntries } from '../ledger/post-entries';
import { getParty } from '../parties/read-parties';

interface Delivery {
  orderId: string;
  customerId: string;
  net: number;
  vat: number;
}

/** The receivable that a delivery makes. It needs no approval, since the order had its own. */
export async function invoiceDelivery(ctx: Ctx, { orderId, customerId: partyId, net, vat }: Delivery) {
  const [customer, number] = await Promise.all([getParty(ctx, 'customer', partyId), nextNumber(ctx.db, 'invoice')]);
  const id = newId();
  const amount = net + vat;
  const dates = { date: ctx.today, dueDate: addDays(ctx.today, customer.paymentTermsDays), createdAt: ctx.now };
  const lines = [debit('receivable', amount, { partyId }), credit('revenue', net), credit('outputVat', vat)];
  await Promise.all([
    insertRows(ctx.db, 'invoices', [
      { id, kind: 'receivable', partyId, number, amount, vat, status: amount ? 'approved' : 'paid', orderId, ...dates },
    ]),
    postEntries(ctx, [{ sourceType: 'invoice', sourceId: id, reference: number, lines }]),
  ]);
  return { id, number };
}
