import * as z from 'zod';
import { worksIn } from '../core/access';
import { download, query } from '../core/operation';
import { code, date, id, listInput, name, nothing, pageOf, period, runsForward } from '../core/schemas';
import { languages, msg } from '../core/text';
import { perBucket } from '../finance/aging';
import { debtKind, eitherKind } from '../finance/debts';
import { accountKinds } from '../ledger/accounts';
import { figureOf } from '../ledger/figures';
import { posting } from '../ledger/journal';
import { earnings, profitAndLoss } from './profit-and-loss';
import { spans } from './periods';

const report = { access: worksIn('finance'), sameForEveryone: true } as const;
/** Sales people get customers only. */
const readsDebts = worksIn('finance', 'sales');

const books = figureOf('books');
const words = z.object({ vi: z.string(), en: z.string() });
const dates = z.object({ from: date, to: date });
const printed = { language: z.enum(languages).optional() };
const statementInput = dates.extend({ partyId: id });

const flows = earnings.extend({ cost: figureOf('opex'), cashIn: books, cashOut: books });
const accountName = z.object({ key: code, code, name, kind: z.enum(accountKinds) });
const balances = z.object({ accounts: z.array(accountName.extend({ balance: books })), total: books });
const vat = dates.extend({
  sales: figureOf('receivable'),
  outputVat: figureOf('receivable'),
  purchases: figureOf('payable'),
  inputVat: figureOf('payable'),
  /** Negative when more can be deducted than was charged. */
  vatDue: figureOf('receivable', 'payable'),
});

export const reportsContract = {
  'finance/flows': query({
    ...report,
    title: msg('Dòng tiền, doanh thu và chi phí', 'Cash flow, revenue and cost'),
    input: dates.extend({ by: z.enum(spans).optional() }).check(runsForward),
    output: flows.extend({ by: z.enum(spans), points: z.array(flows) }),
  }),
  'finance/cash': query({
    ...report,
    title: msg('Tiền hiện có', 'Cash on hand'),
    input: z.object({ asOf: date.optional() }),
    output: balances,
  }),
  'finance/aging': query({
    ...report,
    title: msg('Tuổi nợ', 'Aging'),
    input: z.object({ kind: debtKind, asOf: date.optional() }),
    /** `credits` are deposits and credit notes not yet used, which stand apart from the buckets and their `total`. */
    output: eitherKind(({ owed }) => ({ ...perBucket(() => owed), total: owed, overdue: owed, credits: owed })),
  }),
  'finance/profitAndLoss': query({
    title: msg('Báo cáo lãi lỗ', 'Profit and loss'),
    access: report.access,
    input: period,
    output: profitAndLoss,
    sameForEveryone: true,
  }),
  'finance/profitAndLossPdf': download({
    title: msg('Báo cáo lãi lỗ (PDF)', 'Profit and loss as a PDF'),
    access: report.access,
    input: dates.extend(printed).check(runsForward),
  }),
  'finance/trialBalance': query({
    ...report,
    title: msg('Bảng cân đối phát sinh', 'Trial balance'),
    input: period,
    output: z.object({
      /** A balance is positive on the debit side. */
      accounts: z.array(accountName.extend({ opening: books, debit: books, credit: books, closing: books })),
      debit: books,
      credit: books,
    }),
  }),
  'finance/balanceSheet': query({
    ...report,
    title: msg('Bảng cân đối kế toán', 'Balance sheet'),
    input: z.object({ asOf: date }),
    /** The total of `equity` includes `profit`, which is all that was earned up to the date. */
    output: z.object({ assets: balances, liabilities: balances, equity: balances, profit: books }),
  }),
  'finance/vatSummary': query({
    ...report,
    title: msg('Tổng hợp thuế GTGT', 'VAT summary'),
    input: period,
    output: vat.extend({ months: z.array(vat) }),
  }),
  'finance/booksAgree': query({
    ...report,
    title: msg('Đối chiếu sổ sách', 'Books agree'),
    input: nothing,
    output: z.object({
      agree: z.boolean(),
      checks: z.array(
        z.object({ key: code, label: words, agrees: z.boolean(), documents: books, ledger: books, difference: books }),
      ),
    }),
  }),
  'finance/debt': query({
    title: msg('Công nợ', 'What a customer or supplier owes or is owed'),
    access: readsDebts,
    input: z.object({ partyId: id }),
    output: eitherKind(({ owed }) => ({ unpaid: owed, overdue: owed, credits: owed })),
    sameForEveryone: true,
  }),
  'statements/get': query({
    title: msg('Sổ chi tiết công nợ', 'Statement'),
    access: readsDebts,
    input: statementInput.check(runsForward),
    output: eitherKind(({ owed }) => ({ partyName: name, opening: owed, charged: owed, settled: owed, closing: owed })),
    sameForEveryone: true,
  }),
  'statements/lines': query({
    title: msg('Các dòng của sổ công nợ', 'The lines of a statement'),
    access: readsDebts,
    input: statementInput.extend(listInput.shape).check(runsForward),
    output: pageOf(
      eitherKind(({ owed }) => ({ id: z.string(), ...posting, what: words, amount: owed, balance: owed })),
    ),
    sameForEveryone: true,
  }),
  'statements/pdf': download({
    title: msg('Sổ chi tiết công nợ (PDF)', 'A statement as a PDF'),
    access: readsDebts,
    input: statementInput.extend(printed).check(runsForward),
  }),
};
