import { msg } from '../core/text';

export const statementLabels = {
  title: msg('Sổ chi tiết công nợ', 'Statement'),
  opening: msg('Dư đầu kỳ', 'Opening balance'),
  charged: msg('Phát sinh tăng', 'Charged'),
  settled: msg('Phát sinh giảm', 'Paid or credited'),
  closing: msg('Dư cuối kỳ', 'Closing balance'),
  balance: msg('Số dư', 'Balance'),
  document: msg('Chứng từ', 'Document'),
  what: msg('Diễn giải', 'Description'),
};
