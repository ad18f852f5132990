import * as z from 'zod';
import { code, name } from '../core/schemas';
import { msg, type Text } from '../core/text';
import { failsWith } from '../core/validation';

/** `money` is cash and bank. The last three make up the profit and loss. */
export const accountKinds = ['money', 'asset', 'liability', 'equity', 'revenue', 'cogs', 'opex'] as const;
export type AccountKind = (typeof accountKinds)[number];

export const accountLabel = msg('Tài khoản', 'Account');

export const accountKindLabels: Record<AccountKind, Text> = {
  money: msg('Tiền mặt, ngân hàng', 'Cash or bank'),
  asset: msg('Tài sản', 'Asset'),
  liability: msg('Nợ phải trả', 'Liability'),
  equity: msg('Vốn', 'Equity'),
  revenue: msg('Doanh thu', 'Revenue'),
  cogs: msg('Giá vốn', 'Cost of sales'),
  opex: msg('Chi phí', 'Expense'),
};

export const accountWords = {
  add: msg('Thêm tài khoản', 'Add account'),
  kind: msg('Loại', 'Type'),
  bankNumber: msg('Số tài khoản ngân hàng', 'Bank account number'),
};

export const account = z.object({
  key: code,
  code,
  name,
  kind: z.enum(accountKinds),
  bankBin: code.nullable(),
  bankNumber: code.nullable(),
});
export type Account = z.infer<typeof account>;

const m = {
  bin: msg('Mã ngân hàng (BIN) gồm 6 chữ số', 'A bank’s BIN has 6 digits'),
  number: msg('Tối đa 19 chữ và số, viết liền', 'Use up to 19 letters and digits, with no spaces'),
};

/** Without a `key` it is a new account. Income and expenses are split by category, so they take no new accounts. */
export const accountDraft = z.object({
  key: code.optional(),
  code,
  name,
  kind: z.enum(['money', 'asset', 'liability', 'equity']).optional(),
  bankBin: code.refine((bin) => /^\d{6}$/.test(bin), failsWith(m.bin)).nullish(),
  bankNumber: code.refine((number) => /^[\da-z]{1,19}$/i.test(number), failsWith(m.number)).nullish(),
});

/** The accounts that a company starts with. The codes are those of Circular 99/2025, and a company may change them. */
export const standardAccounts = {
  cash: { code: '111', kind: 'money', name: msg('Tiền mặt', 'Cash') },
  bank: { code: '112', kind: 'money', name: msg('Tiền gửi ngân hàng', 'Bank') },
  receivable: { code: '131', kind: 'asset', name: msg('Phải thu của khách hàng', 'Receivables') },
  inputVat: { code: '1331', kind: 'asset', name: msg('Thuế GTGT được khấu trừ', 'Input VAT') },
  wip: { code: '154', kind: 'asset', name: msg('Sản xuất dở dang', 'Work in progress') },
  stock: { code: '156', kind: 'asset', name: msg('Hàng tồn kho', 'Stock') },
  fixedAssets: { code: '211', kind: 'asset', name: msg('Tài sản cố định', 'Fixed assets') },
  depreciation: { code: '214', kind: 'asset', name: msg('Hao mòn tài sản cố định', 'Accumulated depreciation') },
  payable: { code: '331', kind: 'liability', name: msg('Phải trả cho người bán', 'Payables') },
  unbilled: { code: '3318', kind: 'liability', name: msg('Hàng về chưa có hóa đơn', 'Goods not yet billed') },
  outputVat: { code: '33311', kind: 'liability', name: msg('Thuế GTGT đầu ra', 'Output VAT') },
  owedToStaff: { code: '334', kind: 'liability', name: msg('Phải trả người lao động', 'Owed to staff') },
  loans: { code: '341', kind: 'liability', name: msg('Vay và nợ thuê tài chính', 'Loans') },
  equity: { code: '411', kind: 'equity', name: msg('Vốn chủ sở hữu', 'Capital and opening equity') },
  retained: { code: '421', kind: 'equity', name: msg('Lợi nhuận chưa phân phối', 'Retained earnings') },
  revenue: { code: '511', kind: 'revenue', name: msg('Doanh thu bán hàng', 'Revenue') },
  returns: { code: '521', kind: 'revenue', name: msg('Hàng bán bị trả lại', 'Sales returns') },
  cogs: { code: '632', kind: 'cogs', name: msg('Giá vốn hàng bán', 'Cost of goods sold') },
  opex: { code: '642', kind: 'opex', name: msg('Chi phí hoạt động', 'Operating expenses') },
} satisfies Record<string, { code: string; kind: AccountKind; name: Text }>;
export type StandardAccount = keyof typeof standardAccounts;

export const standardCategories = {
  wages: msg('Lương và bảo hiểm', 'Wages and insurance'),
  rent: msg('Thuê mặt bằng', 'Rent'),
  utilities: msg('Điện, nước, viễn thông', 'Utilities'),
  transport: msg('Vận chuyển', 'Transport'),
  travel: msg('Công tác phí', 'Travel'),
  marketing: msg('Tiếp thị', 'Marketing'),
  maintenance: msg('Sửa chữa, bảo trì', 'Repairs and maintenance'),
  supplies: msg('Vật tư, văn phòng phẩm', 'Supplies'),
  depreciation: msg('Khấu hao', 'Depreciation'),
  other: msg('Chi phí khác', 'Other'),
};
