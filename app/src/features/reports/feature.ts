import { contract } from '@erp/domain/contract';
import { worksIn } from '@erp/domain/core/access';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Library from 'lucide-react-native/icons/library';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import DashboardAction from './dashboard-action';
import HomeAttention from './home-attention';
import HomeFigures from './home-figures';
import { reportRoutes as routes, reportWords } from './routes';

const finance = worksIn('finance');
const readsDebts = contract['finance/debt'].access;

export const reportsFeature: Feature = {
  screens: [
    screen(routes.dashboard, finance, () => import('./dashboard/dashboard-screen')),
    screen(routes.profitAndLoss, finance, () => import('./profit-and-loss-screen')),
    screen(routes.aging, finance, () => import('./aging-screen')),
    screen(routes.cash, finance, () => import('./cash-screen')),
    screen(routes.statement, readsDebts, () => import('./statement-screen')),
    screen(routes.books, finance, () => import('./books-screen')),
    screen(routes.trialBalance, finance, () => import('./trial-balance-screen')),
    screen(routes.balanceSheet, finance, () => import('./balance-sheet-screen')),
    screen(routes.vat, finance, () => import('./vat-screen')),
    screen(routes.booksAgree, finance, () => import('./books-agree-screen')),
  ],
  menu: [
    { group: 'finance', label: reportWords.dashboard, icon: ChartLine, to: routes.dashboard() },
    { group: 'finance', label: reportWords.profitAndLoss, icon: TrendingUp, to: routes.profitAndLoss() },
    { group: 'accounting', label: reportWords.books, icon: Library, to: routes.books() },
  ],
  slots: [
    inSlot('homeFigures', 10, finance, atStart(HomeFigures)),
    inSlot('homeActions', 5, finance, atStart(DashboardAction)),
    inSlot('homeSections', 5, finance, atStart(HomeAttention)),
    inSlot('customer', 10, readsDebts, () => import('./party-debt')),
    inSlot('supplier', 10, finance, () => import('./party-debt')),
  ],
};
