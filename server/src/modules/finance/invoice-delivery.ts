import { addDays } from '@erp/domain/core/dates';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import { postEntries } from '../ledger/post-entries';
import { getParty } from '../parties/read-parties';
import { saleLines } from './invoice-lines';

/** A delivery or a return. */
export interface Shipment {
  orderId: string;
  voucherId?: string;
  customerId: string;
  net: number;
  vat: number;
}

/** The receivable that a delivery makes. It needs no approval, since the order had its own. */
export async function invoiceDelivery(ctx: Ctx, { customerId: partyId, net, ...shipment }: Shipment): Promise<void> {
  const [customer, number] = await Promise.all([getParty(ctx, 'customer', partyId), nextNumber(ctx.db, 'invoice')]);
  const amount = net + shipment.vat;
  const invoice = {
    ...shipment,
    id: newId(),
    kind: 'receivable',
    origin: 'delivery',
    partyId,
    number,
    amount,
    status: amount ? 'approved' : 'paid',
    date: ctx.today,
    postedOn: ctx.today,
    dueDate: addDays(ctx.today, customer.paymentTermsDays),
    userId: ctx.user.id,
    createdAt: ctx.now,
  } as const;
  await Promise.all([
    insertRows(ctx.db, 'invoices', [invoice]),
    postEntries(ctx, [{ sourceType: 'invoice', sourceId: invoice.id, reference: number, lines: saleLines(invoice) }]),
  ]);
}
