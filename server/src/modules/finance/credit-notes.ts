import { sumMoney } from '@erp/domain/core/numbers';
import { takeInTurn } from '@erp/domain/finance/take-in-turn';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { credit, debit } from '../ledger/post-entries';
import { getParty } from '../parties/read-parties';
import { billReceipts, lockUnbilled } from './bill-receipts';
import type { Shipment } from './invoice-delivery';
import { debtLines } from './invoice-lines';
import { lockDebtsOf } from './locks';
import { postPayment } from './post-payment';
import { getPayment } from './read-payments';
import { requireVatWithin } from './save-invoice';
import { settle, settlementOf } from './settle';

/** A return first lowers what is unpaid on its own order. The rest stays with the customer, to use or refund. */
export async function creditReturn(ctx: Ctx, { customerId: partyId, net, ...shipment }: Shipment): Promise<void> {
  const amount = net + shipment.vat;
  if (!amount) return;
  await lockDebtsOf(ctx, partyId);
  const lines = [debit('returns', net), ...debtLines('receivable', partyId, -amount, -shipment.vat)];
  const [note, invoices] = await Promise.all([
    postPayment(ctx, { ...shipment, kind: 'receivable', type: 'creditNote', partyId, amount }, lines),
    ctx.db.selectFrom('invoices').selectAll().where('orderId', '=', shipment.orderId).orderBy('createdAt').execute(),
  ]);
  const parts = takeInTurn(invoices, (invoice) => invoice.amount - invoice.paidAmount, amount);
  await settle(
    ctx,
    parts.map((part) => settlementOf(ctx, note, part.source, part.amount)),
  );
}

/** Whatever the supplier credits beyond the returned goods' billed price lowers the cost of goods sold. */
export const recordSupplierCredit: UseCase<'payments/recordCreditNote'> = async (ctx, { moveIds = [], ...note }) => {
  const { partyId, amount, vat = 0 } = note;
  requireVatWithin(note);
  await getParty(ctx, 'supplier', partyId);
  const returned = await lockUnbilled(
    ctx,
    partyId,
    moveIds.map((moveId) => ({ moveId })),
    true,
  );
  const awaited = -sumMoney(returned.map(({ left }) => left.value));
  const lines = [
    ...debtLines('payable', partyId, -amount, -vat),
    credit('unbilled', awaited, { partyId }),
    credit('cogs', amount - vat - awaited),
  ];
  const { id } = await postPayment(ctx, { ...note, kind: 'payable', type: 'creditNote' }, lines);
  await billReceipts(
    ctx,
    { id, partyId },
    returned.map(({ left }) => ({ moveId: left.id, qty: left.qty, amount: left.value, difference: 0 })),
  );
  return getPayment(ctx, { id });
};
