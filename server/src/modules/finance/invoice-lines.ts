import { asDebit, type DebtKind } from '@erp/domain/finance/debts';
import { credit, debit, type Line } from '../ledger/post-entries';

/** Marks the debt and VAT of invoices and credit notes, which the VAT summary tells apart from payments. */
export const INVOICED = { category: 'invoiced' };

/** What an invoice adds to its party's debt and to VAT. A credit note passes negative amounts. */
export const debtLines = (kind: DebtKind, partyId: string, amount: number, vat: number): Line[] => [
  debit(kind, asDebit(kind, amount), { partyId, ...INVOICED }),
  credit(kind === 'receivable' ? 'outputVat' : 'inputVat', asDebit(kind, vat), INVOICED),
];

export const saleLines = ({ partyId, amount, vat }: { partyId: string; amount: number; vat: number }): Line[] => [
  ...debtLines('receivable', partyId, amount, vat),
  credit('revenue', amount - vat),
];
