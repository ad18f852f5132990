import * as z from 'zod';
import { code, id, name } from '../core/schemas';
import { msg } from '../core/text';

export const categoryLabel = msg('Khoản mục chi phí', 'Expense category');

export const category = z.object({ id, code, name, archived: z.boolean() });

/** The code is what documents store, so it is set once. Left out, it is made from the name. */
export const categoryDraft = z.object({ code: code.optional(), name, archived: z.boolean().optional() });
