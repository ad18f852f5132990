import type { ledgerContract } from '@erp/domain/ledger/contract';
import type { ServerModule } from '../../kernel/handlers';

export const ledger: ServerModule<typeof ledgerContract> = { handlers: {} };
