import fc from 'fast-check';

const ACTION_WEIGHTS = {
  drawStroke: 20,
  extendStroke: 10,
  finishStroke: 4,
  cancelStroke: 3,
  undo: 14,
  redo: 12,
  cutLink: 4,
  silenceLink: 3,
  loseAcknowledgements: 4,
  restoreLink: 12,
  switchNetwork: 3,
  resync: 1,
  reopenRoom: 2,
  killApp: 5,
  addDevice: 2,
  cutDatabase: 1,
  restartServer: 1,
  converge: 2,
};

export type Action = keyof typeof ACTION_WEIGHTS;

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action as Action), weight })),
  ),
  /** Taken modulo the number of devices. */
  deviceIndex: fc.nat(5),
  /** Positions relative to the device's zone. */
  positions: fc.array(fc.tuple(fc.nat(999), fc.nat(1399)), { minLength: 1, maxLength: 25, size: 'max' }),
  /** The storage transactions that still commit before a kill. */
  writeCount: fc.nat(2),
  isOnlineAfterKill: fc.boolean(),
  /** Varies how far the messages in transit get before the next step. */
  delayMs: fc.constantFrom(0, 0, 0, 1, 3, 10, 30),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function generateSteps(seed: number, stepCount: number): Step[] {
  return fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
}
