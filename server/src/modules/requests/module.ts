import type { requestsContract } from '@erp/domain/requests/contract';
import type { ServerModule } from '../../kernel/handlers';

export const requests: ServerModule<typeof requestsContract> = { handlers: {} };
