import type { DemoPart } from './demo';

export const productionDemo: DemoPart = {};
