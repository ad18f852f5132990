import { unique } from '@erp/domain/core/collections';
import { moneyText } from '@erp/domain/core/format';
import { MAX_MONEY, sumMoney } from '@erp/domain/core/numbers';
import { found, overLimit, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { accountLabel } from '@erp/domain/ledger/accounts';
import { documentAccounts } from '@erp/domain/ledger/journal';
import { standardName } from '@erp/domain/setup/standard-names';
import { match } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { accountsOf } from './accounts';
import { requireCategory } from './categories';
import { cashFlowOf, credit, debit, postEntries, type Entry } from './post-entries';
import { getEntry } from './read-journal';
import { mirrorOf } from './reverse-entry';

const m = {
  unbalanced: msg(
    'Tổng Nợ và tổng Có lệch nhau {difference}. Hãy sửa cho bằng nhau.',
    'Debits and credits differ by {difference}. Make them equal.',
  ),
  documentsOnly: msg(
    'Tài khoản “{name}” chỉ thay đổi theo chứng từ. Hãy dùng phiếu kho, hóa đơn hoặc phiếu thu chi.',
    '“{name}” changes only through documents. Use a stock voucher, an invoice or a payment.',
  ),
  overLimit: msg(
    'Bút toán này chi quá hạn mức duyệt {limit} của bạn. Hãy nhờ người có hạn mức cao hơn.',
    'This pays out more than your approval limit of {limit}. Ask someone with a higher one.',
  ),
  noOpening: msg('Hãy chọn tài khoản tiền, tài sản hoặc nợ phải trả.', 'Choose a cash, asset or liability account.'),
  notManual: msg(
    'Chỉ đảo được bút toán ghi tay. Với bút toán khác, hãy hủy chứng từ của nó.',
    'Only a manual entry can be reversed here. For any other, reverse its document.',
  ),
  reversed: msg('Bút toán này đã được đảo.', 'This entry has been reversed already.'),
};

async function accountsFor<Line extends { account: string }>(ctx: Ctx, lines: Line[]) {
  const accounts = await accountsOf(ctx).execute();
  return lines.map((line, index) => {
    const { kind, name } = found(
      accounts.find(({ key }) => key === line.account),
      accountLabel,
    );
    if (documentAccounts.includes(line.account))
      throw refused('documents_only', m.documentsOnly({ name: standardName(name) }), {
        field: `lines.${index}.account`,
      });
    return { ...line, kind };
  });
}

async function post(ctx: Ctx, entry: Pick<Entry, 'date' | 'memo' | 'lines' | 'reversesId'>) {
  const { approvalLimit } = ctx.role;
  const flows = entry.lines.filter(({ account, category }) => account !== 'opex' && category?.startsWith('cash_'));
  if (approvalLimit !== null && -sumMoney(flows.map((line) => line.amount)) > approvalLimit)
    throw refused('over_approval_limit', m.overLimit({ limit: moneyText(approvalLimit, ctx.company.currency) }));

  const id = newId();
  const reference = await nextNumber(ctx.db, 'manualEntry');
  await postEntries(ctx, [{ ...entry, id, sourceType: 'entry', sourceId: id, reference }]);
  return getEntry(ctx, { id });
}

export const postManualEntry: UseCase<'journal/post'> = async (ctx, { date, memo, ...input }) => {
  const amounts = input.lines.map((line) => ({ ...line, amount: (line.debit ?? 0) - (line.credit ?? 0) }));
  const totalOf = (some: typeof amounts) => sumMoney(some.map((line) => line.amount));
  if (totalOf(amounts))
    throw refused(
      'unbalanced',
      m.unbalanced({ difference: moneyText(Math.abs(totalOf(amounts)), ctx.company.currency) }),
    );
  if (totalOf(amounts.filter((line) => line.debit)) > MAX_MONEY) throw overLimit();

  const typed = await accountsFor(ctx, amounts);
  const cashFlow = cashFlowOf(totalOf(typed.filter((line) => line.kind === 'money')));
  const lines = typed.map(({ account, amount, kind, category = 'other' }) =>
    debit(account, amount, { category: kind === 'money' ? cashFlow : kind === 'opex' ? category : undefined }),
  );
  const categories = unique(lines.flatMap((line) => (line.account === 'opex' && line.category) || []));
  await Promise.all(categories.map((code) => requireCategory(ctx, code)));
  return post(ctx, { date, memo, lines });
};

export const postOpening: UseCase<'journal/postOpening'> = async (ctx, { date, ...opening }) => {
  const lines = (await accountsFor(ctx, [opening])).flatMap(({ account, amount, kind }) =>
    match(kind)
      .with('money', 'asset', () => [debit(account, amount), credit('equity', amount)])
      .with('liability', () => [debit('equity', amount), credit(account, amount)])
      .otherwise(() => {
        throw refused('no_opening_balance', m.noOpening, { field: 'account' });
      }),
  );
  return post(ctx, { date, lines });
};

export const reverseManualEntry: UseCase<'journal/reverse'> = async (ctx, { id, reason }) => {
  const [entry, lines] = await Promise.all([getEntry(ctx, { id }), mirrorOf(ctx, id)]);
  if (entry.sourceType !== 'entry' || entry.reversesId) throw refused('not_manual', m.notManual);
  ctx.db.refuseViolations({ journal_entries_reversed_once: () => refused('already_reversed', m.reversed) });
  return post(ctx, { date: entry.date, memo: reason, reversesId: id, lines });
};
