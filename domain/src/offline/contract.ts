import * as z from 'zod';
import { reveals } from '../core/fields';
import { query } from '../core/operation';
import { balance, figure, text } from '../core/schemas';
import { msg } from '../core/text';
import { item, itemFields } from '../inventory/items';
import { location, stockLot } from '../inventory/stock';
import { ledgerContract } from '../ledger/contract';
import { customer, supplier } from '../parties/entities';
import { discountPolicy } from '../sales/policies';

const lot = stockLot.pick({ id: true, locationId: true, lotNo: true, serialNo: true, expiry: true, qty: true });

/** What a device keeps so that it can work offline. A role gets only the collections that it may list. */
const collections = z.object({
  items: z.array(
    item
      .omit({ available: true })
      .extend({ reserved: figure, value: reveals(balance, itemFields.cost), lots: z.array(lot) }),
  ),
  locations: z.array(location.extend({ seq: z.int() })),
  customers: z.array(customer),
  suppliers: z.array(supplier),
  discountPolicies: z.array(discountPolicy),
  expenseCategories: ledgerContract['expenseCategories/list'].output.shape.rows,
});
export type Collections = z.infer<typeof collections>;
export type CollectionName = keyof Collections;
export const collectionNames = collections.keyof().options;

export const offlineContract = {
  'offline/changes': query({
    title: msg('Dữ liệu để làm việc ngoại tuyến', 'Changes for working offline'),
    access: 'member',
    input: z.object({ cursor: text(20_000).optional() }),
    output: collections.extend({
      cursor: z.string(),
      hasMore: z.boolean(),
      /** Everything is being sent, so the device forgets what it had. */
      startsOver: z.boolean(),
    }),
  }),
};
