import { defineFields } from '../core/fields';
import { msg } from '../core/text';

const amount = msg('Số tiền', 'Amount');
const note = msg('Ghi chú', 'Note');

export const invoiceLabel = msg('Hóa đơn', 'Invoice');
export const invoiceFields = defineFields(
  'Invoice',
  invoiceLabel,
  {
    number: msg('Số hóa đơn', 'Invoice number'),
    dueDate: msg('Hạn thanh toán', 'Due date'),
    amount: msg('Tổng tiền gồm thuế', 'Amount with VAT'),
    note,
  },
  {
    amount: msg(
      'Giá bán, giá vốn, công nợ, các khoản thu chi, sổ sách và báo cáo tài chính',
      'Prices, costs, debts, payments, the journal and financial reports',
    ),
  },
);

export const paymentLabel = msg('Phiếu thu chi', 'Payment');
export const paymentFields = defineFields(
  'Payment',
  paymentLabel,
  { amount, note },
  {
    amount: msg(
      'Giá vốn, số đã trả, công nợ, dòng tiền và số dư các tài khoản',
      'Costs, amounts paid, debts, cash flow and account balances',
    ),
  },
);

export const budgetLabel = msg('Ngân sách', 'Budget');
export const budgetFields = defineFields(
  'Budget',
  budgetLabel,
  { amount, note },
  { amount: msg('Ngân sách còn lại', 'What is left of a budget') },
);
