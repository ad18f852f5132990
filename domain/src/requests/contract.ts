export const requestsContract = {};
