import { contract } from '@erp/domain/contract';
import { calendarLabel } from '@erp/domain/calendar/work-calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Send from 'lucide-react-native/icons/send';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import KeptBalance from './kept-balance';
import NewRequestAction from './new-request-action';
import { myRequests, requestRoutes as routes } from './routes';

export const requestsFeature: Feature = {
  screens: [
    screen(routes.list, 'member', () => import('./requests-screen')),
    screen(routes.choose, 'member', () => import('./choose-request-screen')),
    screen(routes.create, 'member', () => import('./request-form-screen')),
    screen(routes.detail, 'member', () => import('./request-screen')),
    screen(routes.calendar, contract['calendar/save'].access, () => import('../calendar/calendar-screen')),
  ],
  menu: [
    { group: 'mine', label: myRequests, icon: Send, to: routes.list() },
    { group: 'admin', label: calendarLabel, icon: CalendarDays, to: routes.calendar() },
  ],
  slots: [
    inSlot('background', 20, 'member', atStart(KeptBalance)),
    inSlot('homeActions', 90, 'member', atStart(NewRequestAction)),
  ],
  records: { request: routes.detail },
};
