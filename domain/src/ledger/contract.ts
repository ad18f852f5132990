import * as z from 'zod';
import { manages, worksIn } from '../core/access';
import { command, query } from '../core/operation';
import {
  byId,
  code,
  date,
  id,
  instant,
  listInput,
  name,
  note,
  pageOf,
  positiveMoney,
  runsForward,
  saveOf,
} from '../core/schemas';
import { msg } from '../core/text';
import { account, accountDraft, accountKinds } from './accounts';
import { category, categoryDraft } from './categories';
import { entry, entryLabel, ledgerEntry, ledgerView, manualEntry } from './journal';

const finance = worksIn('finance');
const datedList = listInput.extend({ from: date.optional(), to: date.optional() });

export const ledgerContract = {
  'expenseCategories/list': query({
    title: msg('Khoản mục chi phí', 'Expense categories'),
    access: 'member',
    input: listInput.extend({ archived: z.boolean().optional() }),
    output: pageOf(category),
    sameForEveryone: true,
  }),
  'expenseCategories/save': command({
    title: msg('Lưu khoản mục chi phí', 'Save an expense category'),
    access: manages('finance'),
    input: saveOf(categoryDraft),
    output: category,
  }),
  'accounts/list': query({
    title: msg('Hệ thống tài khoản', 'Chart of accounts'),
    access: finance,
    input: listInput.extend({ kind: z.enum(accountKinds).optional(), takesManualEntries: z.boolean().optional() }),
    output: pageOf(account),
    sameForEveryone: true,
  }),
  'accounts/save': command({
    title: msg('Lưu tài khoản kế toán', 'Save an account'),
    access: manages('finance'),
    input: accountDraft.partial(),
    output: account,
  }),
  'banks/list': query({
    title: msg('Ngân hàng', 'Banks'),
    access: finance,
    input: listInput,
    output: pageOf(z.object({ bin: code, shortName: name, name })),
    sameForEveryone: true,
  }),
  'journal/list': query({
    title: msg('Sổ nhật ký chung', 'Journal'),
    access: finance,
    input: datedList.extend({ account: code.optional(), manual: z.boolean().optional() }).check(runsForward),
    output: pageOf(entry),
    sameForEveryone: true,
  }),
  'journal/get': query({ title: entryLabel, access: finance, input: byId, output: entry, sameForEveryone: true }),
  'journal/post': command({
    title: msg('Ghi bút toán thủ công', 'Post a manual entry'),
    access: manages('finance'),
    input: manualEntry,
    output: entry,
  }),
  'journal/postOpening': command({
    title: msg('Nhập số dư đầu kỳ', 'Enter an opening balance'),
    access: manages('finance'),
    input: z.object({ account: code, amount: positiveMoney, date: date.optional() }),
    output: entry,
  }),
  'journal/reverse': command({
    title: msg('Đảo bút toán', 'Reverse an entry'),
    access: manages('finance'),
    input: byId.extend({ reason: note.min(1) }),
    output: entry,
  }),
  'ledgerEntries/list': query({
    title: msg('Chứng từ phát sinh', 'Documents behind a figure'),
    access: finance,
    input: datedList.extend({ account: ledgerView, category: code.optional() }).check(runsForward),
    output: pageOf(ledgerEntry),
    sameForEveryone: true,
  }),
  'lockDates/set': command({
    title: msg('Đổi ngày khóa sổ', 'Change the lock date'),
    access: manages('finance'),
    /** Reopening, which is moving the date back, takes a reason. */
    input: z.object({ lockDate: date.nullable(), reason: note.min(1).optional() }),
    output: z.object({ lockDate: date.nullable() }),
  }),
  'lockDates/list': query({
    title: msg('Lịch sử khóa sổ', 'Closings and reopenings'),
    access: finance,
    input: listInput,
    output: pageOf(
      z.object({
        id,
        lockDate: date.nullable(),
        reopens: z.boolean(),
        reason: z.string().nullable(),
        userName: name,
        at: instant,
      }),
    ),
    sameForEveryone: true,
  }),
};
