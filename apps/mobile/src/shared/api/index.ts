export * from './queryClient';
export { isRetryable, isUnauthorized } from './sendRequest';
export * from './skiaQuery';
export * from './useRequest';
