import * as z from 'zod';
import { manages } from '../core/access';
import { command, query } from '../core/operation';
import { listInput, pageOf, saveOf } from '../core/schemas';
import { msg } from '../core/text';
import { category, categoryDraft } from './categories';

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
};
