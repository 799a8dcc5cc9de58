export type * from './ports';
export { createSocketConnection } from './socketConnection';
export { createSyncClient } from './syncClient';
export type * from './types';
