import * as fc from 'fast-check';

import { grantAuthorization, pickApps } from './actions';
import { commandSequence, startTime } from './arbitraries';
import { performActions, type Command } from './commands';
import { Coverage } from './coverage';
import { watchInvariants } from './invariants';
import { Simulation } from './simulation';

const MIN_STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 8000);
const SEED = Number(process.env.MODEL_SEED ?? 20260311);
const SEQUENCES_PER_BATCH = 25;
const MIN_OCCURRENCE_COUNT = 5;
const TIMEOUT_MS = MIN_STEP_COUNT * 20;

const coverage = new Coverage();

async function runSequence(localTime: string, commands: Command[]) {
  const simulation = new Simulation(new Date(localTime), coverage.recordEvent);
  const assertInvariants = watchInvariants(simulation);
  await performActions(grantAuthorization())(simulation);
  await performActions(pickApps(['glimpse', 'loop', 'chirp']))(simulation);

  for (const runCommand of commands) {
    const previousModel = simulation.model;
    await runCommand(simulation);
    assertInvariants();
    coverage.recordStep(simulation, previousModel);
  }
}

afterAll(() => {
  if (process.env.MODEL_STEP_COUNT) {
    console.info(`Executed ${coverage.stepCount} steps from seed ${SEED}`, coverage.counts);
  }
});

test(
  'keeps the lock invariants through random actions, faults and clock changes',
  async () => {
    const property = fc.asyncProperty(startTime, commandSequence, runSequence);

    for (let seed = SEED; coverage.stepCount < MIN_STEP_COUNT; seed += 1) {
      await fc.assert(property, { seed, numRuns: SEQUENCES_PER_BATCH, unbiased: true });
    }

    expect(coverage.listNamesBelow(MIN_OCCURRENCE_COUNT)).toEqual([]);
  },
  TIMEOUT_MS,
);
