import * as z from 'zod';
import type { Field } from '../core/fields';
import { msg } from '../core/text';
import { fieldsBehind, figureOf } from '../ledger/figures';
import type { PartyKind } from '../parties/entities';

/** Each is also the key of its account. */
export const debtKinds = ['receivable', 'payable'] as const;
export type DebtKind = (typeof debtKinds)[number];
export const debtKind = z.enum(debtKinds);

export const debtLabels = { receivable: msg('Phải thu', 'Receivables'), payable: msg('Phải trả', 'Payables') };

export const partyKindOf = { receivable: 'customer', payable: 'supplier' } as const satisfies Record<
  DebtKind,
  PartyKind
>;
export const debtKindOf = { customer: 'receivable', supplier: 'payable' } as const satisfies Record<
  PartyKind,
  DebtKind
>;

/** Turns an amount owed into a debit of its account, and back. */
export const asDebit = (kind: DebtKind, amount: number): number => (kind === 'receivable' ? amount : 0 - amount);

/** `billed` is an invoice's own amount. `owed` depends on payments too. */
const figuresOf = (kind: DebtKind) => ({ billed: figureOf(kind), owed: figureOf(kind, 'paid') });

/** One shape for both kinds, whose amounts are hidden with prices on one side and with costs on the other. */
export function eitherKind<Shape extends z.ZodRawShape>(shapeOf: (figures: DebtFigures, fields: Field[]) => Shape) {
  const side = <Kind extends DebtKind>(kind: Kind) =>
    z.object({ ...shapeOf(figuresOf(kind), fieldsBehind[kind]), kind: z.literal(kind) });
  return z.discriminatedUnion('kind', [side('receivable'), side('payable')]);
}
export type DebtFigures = ReturnType<typeof figuresOf>;
