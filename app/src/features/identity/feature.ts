import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import LanguageSync from './language-sync';
import { identityRoutes as routes } from './routes';

export const identityFeature: Feature = {
  screens: [screen(routes.profile, 'member', () => import('./profile-screen'))],
  slots: [inSlot('background', 0, 'member', atStart(LanguageSync))],
};
