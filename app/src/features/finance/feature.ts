import { worksIn } from '@erp/domain/core/access';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { inSlot, screen, type Feature } from '../../kit/routes';
import { financeRoutes as routes, profitAndLossLabel } from './routes';

export const financeFeature: Feature = {
  screens: [screen(routes.profitAndLoss, worksIn('finance'), () => import('./profit-and-loss-screen'))],
  menu: [{ group: 'finance', label: profitAndLossLabel, icon: TrendingUp, to: routes.profitAndLoss() }],
  slots: [inSlot('homeFigures', 10, worksIn('finance'), () => import('./month-tiles'))],
};
