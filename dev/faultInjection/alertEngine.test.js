import fc from "fast-check";

import { commandSequence, initialState } from "./arbitraries";
import { INVARIANTS } from "./invariants";
import { runSequence } from "./runSequence";

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 100);
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
// The test runtime keeps its phones until a test ends, so a long run is split into tests.
const BATCH_SIZE = 100;
const BATCH_TIMEOUT_MS = 10 * 60_000;

const BATCHES = Array.from(
  { length: Math.ceil(RUN_COUNT / BATCH_SIZE) },
  (_, index) => ({
    seed: FIRST_SEED + index,
    numRuns: Math.min(BATCH_SIZE, RUN_COUNT - index * BATCH_SIZE),
  }),
);

// The scheduler logs a task's exception and continues, which would hide it from this test.
function collectLoggedErrors() {
  const errors = [];
  jest.spyOn(console, "error").mockImplementation((error) => {
    if (error.message !== "database or disk is full") errors.push(error);
  });
  return errors;
}

afterEach(() => jest.restoreAllMocks());

it.each(BATCHES)(
  "holds every invariant in $numRuns sequences with seed $seed",
  async (parameters) => {
    const loggedErrors = collectLoggedErrors();
    await fc.assert(
      fc.asyncProperty(initialState, commandSequence, async (...sequence) => {
        const trace = await runSequence(...sequence);
        const violations = Object.entries(INVARIANTS)
          .map(([name, findViolations]) => [name, findViolations(trace)[0]])
          .filter(([, violation]) => violation);
        expect(Object.fromEntries(violations)).toEqual({});
        expect(loggedErrors.splice(0)).toEqual([]);
      }),
      { ...parameters, includeErrorInReport: true },
    );
  },
  BATCH_TIMEOUT_MS,
);
