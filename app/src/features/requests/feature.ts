import type { Feature } from '../../kit/routes';

export const requestsFeature: Feature = { screens: [] };
