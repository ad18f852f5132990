import type { filesContract } from '@erp/domain/files/contract';
import type { ServerModule } from '../../kernel/handlers';

export const files: ServerModule<typeof filesContract> = { handlers: {} };
