import type { productionContract } from '@erp/domain/production/contract';
import type { ServerModule } from '../../kernel/handlers';

export const production: ServerModule<typeof productionContract> = { handlers: {} };
