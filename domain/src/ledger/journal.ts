import * as z from 'zod';
import { keysOf } from '../core/collections';
import { recordTypes } from '../core/records';
import { code, date, id, MAX_LINES, money, name, note } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import type { StandardAccount } from './accounts';
import { figureOf, type FigureKind } from './figures';

export const entryLabel = msg('Bút toán', 'Journal entry');

/** Documents keep a second record of these, which an entry by hand would put out of step. */
export const documentAccounts: readonly string[] = [
  'stock',
  'wip',
  'receivable',
  'payable',
  'unbilled',
] satisfies StandardAccount[];

/** The document that posted an entry. */
export const posting = {
  date,
  sourceType: z.enum(recordTypes),
  sourceId: id,
  reference: z.string(),
  memo: z.string().nullable(),
};

const entryAbout = <Topic extends string>(topic: Topic, ...kinds: FigureKind[]) =>
  z.object({
    id,
    topic: z.literal(topic),
    ...posting,
    userName: name,
    reversesId: id.nullable(),
    reversedById: id.nullable(),
    amount: figureOf(...kinds),
    lines: z.array(
      z.object({
        account: code,
        accountCode: code,
        accountName: name,
        categoryName: name.nullable(),
        partyName: name.nullable(),
        /** Debits are positive and credits negative. */
        amount: figureOf(...kinds),
      }),
    ),
  });

export const entry = z.discriminatedUnion('topic', [
  entryAbout('selling', 'receivable', 'paid'),
  entryAbout('buying', 'opex', 'paid'),
  entryAbout('other', 'staff', 'paid'),
]);
export type Entry = z.infer<typeof entry>;

/** What an entry is about decides which field rules hide its amounts. */
export const topicOf = (accounts: readonly string[]): Entry['topic'] =>
  accounts.includes('receivable')
    ? 'selling'
    : accounts.some((account) => documentAccounts.includes(account))
      ? 'buying'
      : 'other';

const oneSide = msg('Hãy nhập số tiền vào bên Nợ hoặc bên Có', 'Enter either a debit or a credit');

export const manualEntry = z.object({
  date: date.optional(),
  memo: note.min(1),
  lines: z
    .array(
      z
        .object({ account: code, category: code.optional(), debit: money.optional(), credit: money.optional() })
        .refine(({ debit, credit }) => !debit !== !credit, failsWith(oneSide, 'debit')),
    )
    .min(2)
    .max(MAX_LINES),
});

export const ledgerViewLabels = {
  revenue: msg('Doanh thu', 'Revenue'),
  cogs: msg('Giá vốn hàng bán', 'Cost of goods sold'),
  opex: msg('Chi phí hoạt động', 'Operating expenses'),
  cash_in: msg('Tiền vào', 'Cash in'),
  cash_out: msg('Tiền ra', 'Cash out'),
};
export type LedgerView = keyof typeof ledgerViewLabels;
export const ledgerView = z.enum(keysOf(ledgerViewLabels));

/** Turns a line's debit into the amount that its view shows. */
export const viewSigns: Record<LedgerView, 1 | -1> = { revenue: -1, cogs: 1, opex: 1, cash_in: 1, cash_out: -1 };

const lineOf = <View extends LedgerView>(account: View, ...kinds: FigureKind[]) =>
  z.object({
    id: z.string(),
    account: z.literal(account),
    ...posting,
    partyName: name.nullable(),
    categoryName: name.nullable(),
    amount: figureOf(...kinds),
  });

/** A journal line, as one of the five views shows it. */
export const ledgerEntry = z.discriminatedUnion('account', [
  lineOf('revenue', 'revenue'),
  lineOf('cogs', 'cogs'),
  lineOf('opex', 'opex'),
  lineOf('cash_in', 'books'),
  lineOf('cash_out', 'books'),
]);
