import * as z from 'zod';
import { command } from '../core/operation';
import { name } from '../core/schemas';
import { msg } from '../core/text';
import { company, currency } from '../identity/entities';

export const setupContract = {
  'company/create': command({
    title: msg('Tạo công ty', 'Set up the company'),
    access: 'signedIn',
    input: z.object({ name, currency: currency.optional(), warehouseName: name, fullName: name.optional() }),
    output: company,
  }),
};
