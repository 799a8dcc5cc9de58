export { STAGE_PADDING } from './stageLayout';
export * from './viewport';
