import { found, parse, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { accountDraft, accountLabel } from '@erp/domain/ledger/accounts';
import { documentAccounts } from '@erp/domain/ledger/journal';
import type { CompanyCtx } from '../../kernel/context';
import { brokenCursor, pageOfRows } from '../../kernel/db/page';
import { anyOf, newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { namesHold } from './categories';

const m = {
  codeTaken: msg('Số hiệu này đã được dùng. Hãy nhập số khác.', 'This account code is in use. Enter another.'),
  fixedKind: msg('Không đổi được loại của tài khoản đã có.', 'An account’s type cannot change.'),
  moneyAccount: msg('Quỹ tiền mặt hoặc tài khoản ngân hàng', 'Cash or bank account'),
};

export const accountsOf = (ctx: CompanyCtx) =>
  ctx.db.selectFrom('accounts').select(['key', 'code', 'name', 'kind', 'bankBin', 'bankNumber']);

export const requireMoneyAccount = async (ctx: CompanyCtx, key: string) =>
  found(await accountsOf(ctx).where('key', '=', key).where('kind', '=', 'money').executeTakeFirst(), m.moneyAccount);

export const listAccounts: UseCase<'accounts/list'> = async (ctx, { kind, takesManualEntries, search, ...page }) => {
  const keys = (
    await accountsOf(ctx)
      .where((eb) => eb.and({ kind }))
      .execute()
  )
    .filter((account) => namesHold(search, account) && !(takesManualEntries && documentAccounts.includes(account.key)))
    .map((account) => account.key);
  return pageOfRows(accountsOf(ctx).where('key', '=', anyOf(keys)), page, { by: ['code'] });
};

export const saveAccount: UseCase<'accounts/save'> = async (ctx, { key, ...changes }) => {
  const before =
    key && found(await accountsOf(ctx).where('key', '=', key).forNoKeyUpdate().executeTakeFirst(), accountLabel);
  if (before && changes.kind && changes.kind !== before.kind)
    throw refused('fixed_kind', m.fixedKind, { field: 'kind' });
  const account = before
    ? { ...before, ...changes }
    : { kind: 'money' as const, bankBin: null, bankNumber: null, ...parse(accountDraft, changes), key: newId() };
  ctx.db.refuseViolations({ accounts_code: () => refused('code_taken', m.codeTaken, { field: 'code' }) });
  await upsertRows(ctx.db, 'accounts', [account], ['key']);
  return account;
};

export async function vietnameseBanks() {
  const { Banks } = await import('vietnam-qr-pay');
  return [...new Map(Banks.filter(({ bin }) => /^\d{6}$/.test(bin)).map((bank) => [bank.bin, bank])).values()];
}

/** There are few enough for one page. */
export const listBanks: UseCase<'banks/list'> = async (_ctx, { search, cursor }) => {
  if (cursor) throw brokenCursor();
  const rows = (await vietnameseBanks()).filter(({ shortName, name }) => namesHold(search, { code: shortName, name }));
  return { rows, nextCursor: null };
};
