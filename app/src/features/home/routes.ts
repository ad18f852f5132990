import { route } from '../../kit/routes';

export const homeRoutes = { home: route('Home', ''), more: route('More', 'more') };
