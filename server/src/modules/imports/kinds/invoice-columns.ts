import { msg } from '@erp/domain/core/text';
import { debtLabels } from '@erp/domain/finance/debts';
import { invoiceFields } from '@erp/domain/finance/fields';
import { invoiceWords } from '@erp/domain/finance/invoices';
import { fieldsBehind } from '@erp/domain/ledger/figures';
import { customerFields, supplierFields } from '@erp/domain/parties/entities';
import type { Column } from '../sheet/columns';
import { partyHeadings, taxCodeHeadings } from './party-columns';

/** Rows are compared with the invoices that are there, and with what is left to pay on them. */
const reveals = [...fieldsBehind.receivable, ...fieldsBehind.payable, ...fieldsBehind.paid];

const { customer, supplier } = partyHeadings;

export const invoiceSheet = {
  kind: {
    label: msg('Loại công nợ', 'Kind of debt'),
    type: 'choice',
    headings: 'phai thu phai tra, loai, kind, type',
    choices: {
      receivable: {
        label: debtLabels.receivable,
        words: 'receivable, thu, ban ra, ban, khach hang, customer, customer invoice, 131',
      },
      payable: {
        label: debtLabels.payable,
        words: 'payable, tra, mua vao, mua, nha cung cap, supplier, vendor bill, bill, 331',
      },
    },
    example: debtLabels.receivable,
  },
  party: {
    label: msg('Mã hoặc tên đối tác', 'Party’s code or name'),
    type: 'code',
    headings: `ma doi tac, ma doi tuong, party code, partner code, doi tac, ten doi tac, ten doi tuong, doi tuong, party,
      partner, invoice partner display name`,
    example: 'KH-001',
  },
  customer: {
    label: msg('Mã hoặc tên khách hàng', 'Customer’s code or name'),
    type: 'code',
    headings: `${customer.code}, ${customer.name}`,
  },
  supplier: {
    label: msg('Mã hoặc tên nhà cung cấp', 'Supplier’s code or name'),
    type: 'code',
    headings: `${supplier.code}, ${supplier.name}`,
  },
  taxCode: {
    reveals: [customerFields.taxCode, supplierFields.taxCode],
    label: customerFields.taxCode.label,
    type: 'code',
    headings: taxCodeHeadings,
  },
  series: { label: invoiceWords.series, type: 'code', headings: 'ky hieu hoa don, ky hieu hd', example: '1C26TAA' },
  number: {
    field: invoiceFields.number,
    label: invoiceFields.number.label,
    type: 'code',
    headings: 'so hd, ma hoa don, invoice no, so chung tu, ma phieu, so, number, invoice',
    example: '0000123',
  },
  date: {
    label: invoiceWords.date,
    type: 'date',
    headings: 'ngay hd, ngay chung tu, ngay lap, invoice bill date, bill date, ngay hach toan, ngay, date, thoi gian',
    example: '15/12/2026',
  },
  dueDate: {
    field: invoiceFields.dueDate,
    label: invoiceFields.dueDate.label,
    type: 'date',
    headings: 'ngay den han, han tra, han no, duedate, due',
    example: '14/01/2027',
  },
  unpaid: {
    reveals,
    field: invoiceFields.amount,
    label: msg('Còn nợ', 'Unpaid'),
    type: 'money',
    headings: `so con phai thu, so con phai tra, con phai thu, con phai tra, con phai thanh toan, so tien con no,
      con lai, amount due, outstanding, balance`,
    example: '12500000',
  },
  total: {
    reveals,
    label: invoiceFields.amount.label,
    type: 'money',
    headings:
      'tong tien thanh toan, tong thanh toan, gia tri hoa don, khach can tra, can tra ncc, tong tien, so tien, total, amount',
  },
  paid: {
    reveals,
    label: msg('Đã thanh toán', 'Paid'),
    type: 'money',
    headings: 'so da thu, so da tra, da thu, da tra, khach da tra, paid amount, amount paid',
  },
  status: { label: msg('Trạng thái', 'Status'), type: 'text', headings: 'tinh trang' },
  note: {
    field: invoiceFields.note,
    label: invoiceFields.note.label,
    type: 'text',
    headings: 'dien giai, notes, memo',
    example: '',
  },
} satisfies Record<string, Column>;

export type InvoiceKey = keyof typeof invoiceSheet;
