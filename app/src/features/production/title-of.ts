import { productionContract } from '@erp/domain/production/contract';

/** A screen or a button goes by the name of its operation. */
export const titleOf = (name: keyof typeof productionContract) => productionContract[name].title;
