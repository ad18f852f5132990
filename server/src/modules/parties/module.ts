import type { partiesContract } from '@erp/domain/parties/contract';
import { batchOfOne, type ServerModule } from '../../kernel/handlers';
import { getParty, listParties } from './read-parties';
import { saveParties } from './save-parties';

export const parties: ServerModule<typeof partiesContract> = {
  handlers: {
    'customers/list': (ctx, input) => listParties(ctx, 'customer', input),
    'customers/get': (ctx, { id }) => getParty(ctx, 'customer', id),
    'customers/save': batchOfOne<'customers/save'>((ctx, drafts) => saveParties(ctx, 'customer', drafts)),
    'suppliers/list': (ctx, input) => listParties(ctx, 'supplier', input),
    'suppliers/get': (ctx, { id }) => getParty(ctx, 'supplier', id),
    'suppliers/save': batchOfOne<'suppliers/save'>((ctx, drafts) => saveParties(ctx, 'supplier', drafts)),
  },
};
