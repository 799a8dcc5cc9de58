export * from './fonts';
export * from './grid';
export * from './labels';
export * from './navigation';
export * from './serverUrl';
export * from './theme';
