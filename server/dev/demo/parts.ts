import type { DemoPart } from './demo';
import { inventoryDemo } from './inventory';
import { productionDemo } from './production';
import { financeDemo } from './finance';
import { peopleDemo } from './people';
import { salesDemo } from './sales';

/** In the order of a working day. */
export const parts: DemoPart[] = [inventoryDemo, productionDemo, salesDemo, peopleDemo, financeDemo];
