import { outboxRoute } from '../../kit/pending-writes';
import { screen, type Feature } from '../../kit/routes';

export const offlineFeature: Feature = {
  screens: [screen(outboxRoute, 'member', () => import('./outbox-screen'))],
};
