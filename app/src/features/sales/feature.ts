import { contract } from '@erp/domain/contract';
import { fieldsBehind } from '@erp/domain/ledger/figures';
import { manages, worksIn } from '@erp/domain/core/access';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Kanban from 'lucide-react-native/icons/kanban';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import TodaysAppointments from './appointments/todays-appointments';
import HomeActions from './home-actions';
import KeptDeliveries from './orders/kept-deliveries';
import WaitingTiles from './orders/waiting-tiles';
import { salesRoutes as routes, salesWords } from './routes';

const sells = worksIn('sales');
const readsOrders = contract['orders/list'].access;
const delivers = contract['orders/deliver'].access;
const setsPolicies = contract['discountPolicies/save'].access;

export const salesFeature: Feature = {
  screens: [
    screen(routes.orders, readsOrders, () => import('./orders/orders-screen')),
    screen(routes.newOrder, sells, () => import('./new-order/new-order-screen')),
    screen(routes.order, readsOrders, () => import('./orders/order-screen')),
    screen(routes.deliver, delivers, () => import('./shipments/deliver-screen')),
    screen(routes.takeBack, manages('sales'), () => import('./shipments/return-screen')),
    screen(routes.shipments, manages('sales'), () => import('./shipments/shipments-screen')),
    screen(routes.shipment, readsOrders, () => import('./shipments/shipment-screen')),
    screen(routes.report, manages('sales'), () => import('./shipments/sales-report-screen'), fieldsBehind.revenue),
    screen(routes.policies, contract['discountPolicies/list'].access, () => import('./policies/policies-screen')),
    screen(routes.newPolicy, setsPolicies, () => import('./policies/policy-form-screen')),
    screen(routes.policy, setsPolicies, () => import('./policies/policy-form-screen')),
    screen(routes.pipeline, sells, () => import('./pipeline/pipeline-screen')),
    screen(routes.opportunities, sells, () => import('./pipeline/opportunities-screen')),
    screen(routes.newOpportunity, sells, () => import('./pipeline/opportunity-form-screen')),
    screen(routes.opportunity, sells, () => import('./pipeline/opportunity-screen')),
    screen(routes.editOpportunity, sells, () => import('./pipeline/opportunity-form-screen')),
    screen(routes.appointments, sells, () => import('./appointments/appointments-screen')),
    screen(routes.newAppointment, sells, () => import('./appointments/appointment-form-screen')),
    screen(routes.appointment, sells, () => import('./appointments/appointment-screen')),
    screen(routes.editAppointment, sells, () => import('./appointments/appointment-form-screen')),
  ],
  menu: [
    { group: 'sales', label: salesWords.orders, icon: ShoppingCart, to: routes.orders() },
    { group: 'sales', label: contract['opportunities/board'].title, icon: Kanban, to: routes.pipeline() },
    { group: 'sales', label: contract['appointments/list'].title, icon: CalendarClock, to: routes.appointments() },
    { group: 'sales', label: contract['sales/report'].title, icon: ChartBar, to: routes.report() },
    { group: 'sales', label: contract['discountPolicies/list'].title, icon: BadgePercent, to: routes.policies() },
  ],
  slots: [
    inSlot('background', 30, worksIn('inventory'), atStart(KeptDeliveries)),
    inSlot('homeActions', 20, sells, atStart(HomeActions)),
    inSlot('homeFigures', 35, delivers, atStart(WaitingTiles)),
    inSlot('homeSections', 10, sells, atStart(TodaysAppointments)),
    inSlot('customer', 5, sells, () => import('./customer-actions')),
    inSlot('customer', 20, sells, () => import('./customer-plans')),
    inSlot('customer', 30, contract['customers/history'].access, () => import('./customer-history')),
  ],
  records: { order: routes.order, opportunity: routes.opportunity, appointment: routes.appointment },
};
