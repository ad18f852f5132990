import { fold } from '@erp/domain/core/text';
import type { UseCase } from '../../kernel/handlers';
import { accountsOf, vietnameseBanks } from '../ledger/accounts';
import { describedInvoice } from './read-invoices';

const MEMO_LENGTH = 25;
/** The code's amount field holds 13 digits. */
const TOO_LARGE = 1e13;

export const vietQr: UseCase<'invoices/vietQr'> = async (ctx, { id }) => {
  const [{ kind, number, unpaid, postedOn }, accounts] = await Promise.all([
    describedInvoice(ctx, id),
    accountsOf(ctx).orderBy('code').execute(),
  ]);
  const { bankBin, bankNumber } = accounts.find((account) => account.bankBin && account.bankNumber) ?? {};
  const isCollectable =
    kind === 'receivable' && postedOn && unpaid > 0 && unpaid < TOO_LARGE && ctx.company.currency === 'VND';
  if (!isCollectable || !bankBin || !bankNumber) return { qr: null };

  const [{ QRPay }, { toQR }, banks] = await Promise.all([import('vietnam-qr-pay'), import('toqr'), vietnameseBanks()]);
  const memo = `TT ${fold(number).replace(/[^a-z\d]/g, '')}`.toUpperCase().slice(0, MEMO_LENGTH);
  const content = QRPay.initVietQR({ bankBin, bankNumber, amount: String(unpaid), purpose: memo }).build();
  const grid = toQR(content);
  const side = Math.sqrt(grid.length);
  const squares = Array.from({ length: side }, (_, row) => grid.subarray(row * side, (row + 1) * side).join(''));
  const bankName = banks.find((bank) => bank.bin === bankBin)?.shortName ?? bankBin;
  return { qr: { content, squares, bankName, bankNumber, memo } };
};
