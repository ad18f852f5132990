import type { reportsContract } from '@erp/domain/reports/contract';
import type { ServerModule } from '../../kernel/handlers';

export const reports: ServerModule<typeof reportsContract> = { handlers: {} };
