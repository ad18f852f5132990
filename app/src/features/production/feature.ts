import type { Feature } from '../../kit/routes';

export const productionFeature: Feature = { screens: [] };
