import { Simulation } from './simulation/simulation';
import { generateSteps } from './simulation/steps';
import { serverTest as test } from './support/serverTest';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const STEP_COUNT = Number(process.env.SIMULATION_STEP_COUNT ?? 100);

/** Seeds that once failed. They run with every range. */
const REGRESSION_SEEDS = [
  2, // An undo was acknowledged before the end of its stroke, which then reappeared.
  3, // The run stalled, with a server restart while a link was silent.
  1025, // Unacknowledged strokes swapped on screen when only the later one was known to be stored.
  1525,
];

const seeds = [
  ...new Set([...REGRESSION_SEEDS, ...Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index)]),
];

test.for(seeds)(
  'seed %i: every device and the database match the model',
  { concurrent: true, timeout: 120_000 },
  async (seed, { ownServer, databaseProxy, startDevice }) => {
    await new Simulation(ownServer, databaseProxy, startDevice).runSteps(generateSteps(seed, STEP_COUNT));
  },
);
