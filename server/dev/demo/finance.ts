import type { DemoPart } from './demo';

export const financeDemo: DemoPart = {};
