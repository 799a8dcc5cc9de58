export { STABILIZER_LEVELS, type StabilizerLevel } from './stabilizer';
export { StrokeTracer } from './StrokeTracer';
