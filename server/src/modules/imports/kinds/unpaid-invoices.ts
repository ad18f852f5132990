import type { Input } from '@erp/domain/contract';
import { unique } from '@erp/domain/core/collections';
import { moneyText } from '@erp/domain/core/format';
import { MAX_MONEY } from '@erp/domain/core/numbers';
import { overLimit } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { debtKinds, type DebtKind } from '@erp/domain/finance/debts';
import { invoiceName, openingDebt } from '@erp/domain/finance/invoices';
import type { Ctx } from '../../../kernel/context';
import { anyOf } from '../../../kernel/db/rows';
import { invoiceKey, saveOpeningDebts } from '../../finance/opening-debts';
import { forEachInBatches, readInBatches, savedInBatches } from '../batches';
import type { Review } from '../review';
import { ifGiven, plain, type Row } from '../sheet/columns';
import { claimedTwice, firstRows, type Importer } from './importer';
import { invoiceSheet, type InvoiceKey } from './invoice-columns';
import { partyFinders, severalParties } from './parties';

type Debt = Input<'invoices/saveOpening'>;

const m = {
  unknown: msg(
    'Chưa có “{name}”. Hãy nhập khách hàng và nhà cung cấp trước, hoặc sửa mã.',
    '“{name}” was not found. Import your customers and suppliers first, or correct it.',
  ),
  whichKind: msg(
    '“{name}” vừa là khách hàng vừa là nhà cung cấp. Hãy thêm cột “Loại công nợ”.',
    '“{name}” is both a customer and a supplier. Add a column “Kind of debt”.',
  ),
  settled: msg('Hóa đơn {number} không còn nợ.', 'Nothing is owed on invoice {number}.'),
  otherAmount: msg(
    'Hóa đơn này đã có, với số tiền {amount}. Muốn sửa, hãy đảo hóa đơn đó trước.',
    'This invoice is there already, for {amount}. To correct it, first reverse that one.',
  ),
  future: msg('Ngày hóa đơn này ở tương lai.', 'This invoice is dated in the future.'),
  receivable: msg('Tổng phải thu sẽ nhập', 'Total receivable to add'),
  payable: msg('Tổng phải trả sẽ nhập', 'Total payable to add'),
};

const NOT_OWED = /^(nhap|draft|cho duyet|pending|(da )?huy|cancell?ed|da dao|reversed|paid|da tra du|da thanh toan)$/;

async function partyFinder(ctx: Ctx, review: Review<InvoiceKey>) {
  const finders = { receivable: await partyFinders(ctx, 'customer'), payable: await partyFinders(ctx, 'supplier') };
  const keys = (['party', 'customer', 'supplier', 'taxCode'] as const).filter((key) => review.mapping.has(key));
  const implied: Partial<Record<InvoiceKey, DebtKind>> = { customer: 'receivable', supplier: 'payable' };

  return ({ row, values }: Row<InvoiceKey>) => {
    const key = keys.find((each) => values[each]) ?? keys[0] ?? 'party';
    const name = values[key];
    if (!name) return review.missing(row, key);
    const found = debtKinds
      .filter((kind) => kind === (values.kind ?? implied[key] ?? kind))
      .flatMap((kind) => {
        const { byCode, byName, byTaxCode } = finders[kind];
        const ways = [byCode(name), byName(name), byTaxCode(values.taxCode)];
        const parties = ways.find((each) => each.length === 1) ?? ways.flat();
        return parties.map((party) => ({ ...party, kind }));
      });
    if (found.length === 1) return found[0];
    const problem = [m.unknown, severalParties, m.whichKind][unique(found.map(({ kind }) => kind)).length] ?? m.unknown;
    return review.error(row, key, problem({ name }));
  };
}

/** Those made by deliveries count too, so that an exported list adds nothing. */
async function knownInvoices(ctx: Ctx, debts: Debt[]) {
  const invoices = await readInBatches(unique(debts.map((debt) => debt.partyId)), (ids) =>
    ctx.db
      .selectFrom('invoices')
      .select(['partyId', 'series', 'number', 'amount', 'paidAmount'])
      .where('partyId', '=', anyOf(ids))
      .where('reversed', '=', false)
      .execute(),
  );
  return new Map(invoices.map((invoice) => [invoiceKey(invoice), invoice]));
}

const written = openingDebt.omit({ kind: true, partyId: true });

export const unpaidInvoices: Importer<InvoiceKey> = {
  columns: invoiceSheet,
  required: [['party', 'customer', 'supplier', 'taxCode'], ['number'], ['date'], ['unpaid', 'total']],

  async plan(ctx, rows, review) {
    const partyOf = await partyFinder(ctx, review);
    const firstRowOf = firstRows();
    const read: { row: number; partyName: string; debt: Debt }[] = [];

    await forEachInBatches(rows, (each) => {
      const { row, values } = each;
      const { series, number, date, dueDate, note, status = '', paid = '0' } = values;
      // Beside a column of what is unpaid, an empty cell means nothing is.
      const owed = review.mapping.has('unpaid') ? 'unpaid' : 'total';
      const left = ifGiven(values[owed], (given) => Number(given) - (owed === 'total' ? Number(paid) : 0));
      const amount = left ?? (values.total ? 0 : undefined);
      if (!review.isFaulty(row) && (amount === 0 || NOT_OWED.test(plain(status))))
        return review.skip(row, m.settled({ number: number ?? '' }));

      const party = partyOf(each);
      review.check(row, written, { ...values, amount }, { amount: owed });
      if (!party || !number || !date || !amount) return;
      const debt = { kind: party.kind, partyId: party.id, series, number, date, dueDate, amount, note };
      const first = firstRowOf(invoiceKey(debt), row);
      if (first) review.error(row, 'number', claimedTwice({ code: invoiceName(debt), row: first }));
      if (date > ctx.today) review.warn(row, 'date', m.future);
      read.push({ row, partyName: party.name, debt });
    });

    const known = await knownInvoices(
      ctx,
      read.map(({ debt }) => debt),
    );
    const totals = { receivable: 0, payable: 0 };
    const fresh: Debt[] = [];
    await forEachInBatches(read, ({ row, partyName, debt }) => {
      const twin = known.get(invoiceKey(debt));
      if (twin && debt.amount !== twin.amount && debt.amount !== twin.amount - twin.paidAmount)
        review.error(row, 'number', m.otherAmount({ amount: moneyText(twin.amount, review.currency) }));
      if (!twin && totals[debt.kind] + debt.amount > MAX_MONEY) review.error(row, 'unpaid', overLimit().text);
      const values = { ...debt, unpaid: debt.amount };
      if (!review.record(row, partyName, twin && values, values)) return;
      totals[debt.kind] += debt.amount;
      fresh.push(debt);
    });

    for (const kind of debtKinds) review.total(m[kind], moneyText(totals[kind], review.currency));
    // Saving looks through each party's invoices, so a party's rows stay together.
    fresh.sort((a, b) => (a.partyId === b.partyId ? 0 : a.partyId < b.partyId ? -1 : 1));
    return savedInBatches(fresh, (batch) => saveOpeningDebts(ctx, batch));
  },
};
