import { timesheetLabel } from '@erp/domain/attendance/timesheet';
import { contract } from '@erp/domain/contract';
import { either, manages, modules, worksIn } from '@erp/domain/core/access';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserCheck from 'lucide-react-native/icons/user-check';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import ClockAction from './clock-action';
import HomeTiles from './home-tiles';
import { attendanceRoutes as routes, attendanceWords as words } from './routes';

const editsSites = contract['sites/save'].access;
/** Anyone can be named as someone's manager, and then finds these screens on the tab. The menu goes by role. */
const leads = either(worksIn('hr', 'admin'), manages(...modules));

export const attendanceFeature: Feature = {
  screens: [
    screen(routes.tab, 'member', () => import('./attendance-screen')),
    screen(routes.presence, 'member', () => import('./presence-screen')),
    screen(routes.reviews, 'member', () => import('./reviews-screen')),
    screen(routes.timesheet, 'member', () => import('./timesheet-screen')),
    screen(routes.person, 'member', () => import('./person-month-screen')),
    screen(routes.punches, 'member', () => import('./punches-screen')),
    screen(routes.punch, 'member', () => import('./punch-screen')),
    screen(routes.newShift, 'member', () => import('./correction-screen')),
    screen(routes.shift, 'member', () => import('./shift-screen')),
    screen(routes.correctShift, 'member', () => import('./correction-screen')),
    screen(routes.sites, editsSites, () => import('./sites-screen')),
    screen(routes.newSite, editsSites, () => import('./site-form-screen')),
    screen(routes.site, editsSites, () => import('./site-form-screen')),
    screen(routes.enrol, worksIn('admin'), () => import('./enrol-screen')),
  ],
  menu: [
    { group: 'tabs', label: words.attendance, icon: Clock, to: routes.tab() },
    { group: 'hr', label: words.presence, icon: UserCheck, to: routes.presence(), access: leads },
    { group: 'hr', label: words.reviews, icon: ScanFace, to: routes.reviews(), access: leads },
    { group: 'hr', label: timesheetLabel, icon: CalendarCheck, to: routes.timesheet(), access: leads },
    { group: 'admin', label: words.sites, icon: MapPin, to: routes.sites() },
  ],
  slots: [
    inSlot('homeActions', 80, 'member', atStart(ClockAction)),
    inSlot('homeFigures', 80, 'member', atStart(HomeTiles)),
    inSlot('user', 10, worksIn('admin'), () => import('./face-section')),
    inSlot('profile', 20, 'member', () => import('./face-section')),
  ],
  records: { attendance: routes.punch, shift: routes.shift },
};
