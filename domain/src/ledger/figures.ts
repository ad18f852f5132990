import { unique } from '../core/collections';
import { reveals, type Field } from '../core/fields';
import { balance } from '../core/schemas';
import { invoiceFields, paymentFields } from '../finance/fields';
import { itemFields } from '../inventory/items';
import { requestFields } from '../requests/fields';
import { orderFields, policyFields } from '../sales/fields';

const sales = [itemFields.price, orderFields.total, orderFields.discount, policyFields.percent];
const revenue = [...sales, invoiceFields.amount];
const receivable = [...revenue, itemFields.vatRate];
/** A supplier's bill is what the goods on it cost. */
const payable = [itemFields.cost, invoiceFields.amount];
const staff = [requestFields.spend.amount, requestFields.expense.amount];
const paid = [paymentFields.amount];

/** For each kind of figure, the fields that could be worked out from it. */
export const fieldsBehind = {
  sales,
  revenue,
  receivable,
  payable,
  staff,
  paid,
  cogs: payable,
  /** Stock issued for own use is an expense at its cost. */
  opex: [...payable, ...staff],
  /** Accounts add up to zero, so any one of them follows from the others. */
  books: unique([...receivable, ...payable, ...staff, ...paid]),
};
export type FigureKind = keyof typeof fieldsBehind;

/** An amount that is hidden with any field behind it. */
export const figureOf = (...kinds: FigureKind[]) => reveals(balance, ...kinds.flatMap((kind) => fieldsBehind[kind]));

export const seesFigures = (sees: (field: Field) => boolean, ...kinds: FigureKind[]): boolean =>
  kinds.every((kind) => fieldsBehind[kind].every(sees));
