import type { Feature } from '../../kit/routes';

export const approvalsFeature: Feature = { screens: [] };
