/** Matches every query that holds the signed-in account's data. */
export const ACCOUNT_QUERIES = { queryKey: ['account'] };
