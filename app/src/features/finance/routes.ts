import { msg } from '@erp/domain/core/text';
import { route } from '../../kit/routes';

export const profitAndLossLabel = msg('Lãi lỗ', 'Profit and loss');

export const financeRoutes = {
  profitAndLoss: route<{ from?: string; to?: string }>('ProfitAndLoss', 'finance/profit-and-loss'),
};
