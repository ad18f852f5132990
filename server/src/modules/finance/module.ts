import type { financeContract } from '@erp/domain/finance/contract';
import type { ServerModule } from '../../kernel/handlers';
import { profitAndLoss } from './profit-and-loss';

export const finance: ServerModule<typeof financeContract> = {
  handlers: { 'finance/profitAndLoss': profitAndLoss },
};
