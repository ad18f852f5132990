export const filesContract = {};
