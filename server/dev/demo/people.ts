import type { DemoPart } from './demo';

export const peopleDemo: DemoPart = {};
