import type { approvalsContract } from '@erp/domain/approvals/contract';
import type { ServerModule } from '../../kernel/handlers';

export const approvals: ServerModule<typeof approvalsContract> = { handlers: {} };
