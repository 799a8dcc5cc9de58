export * from './queryClient';
export { isRetryable } from './sendRequest';
export * from './skiaQuery';
export * from './useRequest';
