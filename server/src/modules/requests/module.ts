import type { requestsContract } from '@erp/domain/requests/contract';
import type { Ctx } from '../../kernel/context';
import { withMany } from '../../kernel/documents/many-records';
import type { ServerModule } from '../../kernel/handlers';
import { getRequest, listRequests, visibleRequests } from './read-requests';
import { cancelRequest } from './settle-request';
import { submitRequest } from './submit-request';
import { timeBalanceOf } from './time-balance';

export const requests: ServerModule<typeof requestsContract> = {
  handlers: {
    'requests/submit': submitRequest,
    'requests/cancel': cancelRequest,
    'requests/list': listRequests,
    'requests/get': withMany<'requests/get'>(getRequest, visibleRequests),
    'requests/balance': (ctx: Ctx, { date = ctx.today }) => timeBalanceOf(ctx, ctx.user.id, date),
  },
};
