import * as z from 'zod';
import { worksIn } from '../core/access';
import { reveals } from '../core/fields';
import { query } from '../core/operation';
import { balance, period } from '../core/schemas';
import { msg } from '../core/text';
import { itemFields } from '../inventory/items';

const profit = reveals(balance, itemFields.price, itemFields.cost);

export const financeContract = {
  'finance/profitAndLoss': query({
    title: msg('Báo cáo lãi lỗ', 'Profit and loss'),
    access: worksIn('finance'),
    input: period,
    output: z.object({
      revenue: reveals(balance, itemFields.price),
      cogs: reveals(balance, itemFields.cost),
      grossProfit: profit,
      /** Stock issued for own use is an expense at its cost. */
      opex: reveals(balance, itemFields.cost),
      netProfit: profit,
    }),
    sameForEveryone: true,
  }),
};
