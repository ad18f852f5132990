import { outboxRoute } from '../../kit/shared-routes';
import { inSlot, screen, type Feature } from '../../kit/routes';

export const offlineFeature: Feature = {
  screens: [screen(outboxRoute, 'member', () => import('./outbox-screen'))],
  slots: [inSlot('profile', 0, 'member', () => import('./offline-readiness'))],
};
