export const STABILIZER_LEVELS = ['low', 'medium', 'high'] as const;
export type StabilizerLevel = (typeof STABILIZER_LEVELS)[number];

/** A position in canvas pixels at a time in milliseconds. */
export type Sample = Readonly<{ x: number; y: number; time: number }>;

/** The smoothing factor for one sample at 60 Hz. */
const ALPHAS: Record<StabilizerLevel, number> = { low: 0.6, medium: 0.35, high: 0.15 };
const REFERENCE_INTERVAL_MS = 1000 / 60;

/** A busy thread receives queued samples all at once; without a floor they would carry no weight. */
const MIN_INTERVAL_MS = 4;

/** One step of exponential smoothing from `previous` towards `input`, independent of the sample rate. */
export function stabilizeSample(previous: Sample, input: Sample, level: StabilizerLevel): Sample {
  const intervalMs = Math.max(input.time - previous.time, MIN_INTERVAL_MS);
  const alpha = 1 - (1 - ALPHAS[level]) ** (intervalMs / REFERENCE_INTERVAL_MS);
  return {
    x: previous.x + (input.x - previous.x) * alpha,
    y: previous.y + (input.y - previous.y) * alpha,
    time: input.time,
  };
}
