import { msg } from '@erp/domain/core/text';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { atStart } from '../../kit/code';
import { screen, type Feature } from '../../kit/routes';
import HomeScreen from './home-screen';
import { homeRoutes as routes } from './routes';

export const homeFeature: Feature = {
  screens: [screen(routes.home, 'member', atStart(HomeScreen))],
  menu: [{ group: 'tabs', label: msg('Trang chủ', 'Home'), icon: House, to: routes.home() }],
};

export const moreFeature: Feature = {
  screens: [screen(routes.more, 'member', () => import('./more-screen'))],
  menu: [{ group: 'tabs', label: msg('Thêm', 'More'), icon: LayoutGrid, to: routes.more() }],
};
