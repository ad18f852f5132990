export const productionContract = {};
