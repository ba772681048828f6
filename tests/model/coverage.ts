import { formatDate, getActiveSchedules, MINUTE_MS, type Model } from './model';
import type { Simulation } from './simulation';

type StatePredicate = (simulation: Simulation, previous: Model) => unknown;

/** States without which a run would prove little. `previous` is the model before the step. */
const REQUIRED_STATES: Record<string, StatePredicate> = {
  'no lives left': ({ model, nowMs }) => model.unlockCounts[formatDate(nowMs)] === 3,
  'an unlock that replaces another': ({ model: { unlock } }, previous) =>
    unlock && previous.unlock && unlock.token !== previous.unlock.token,
  'an unlock across midnight': ({ model: { unlock }, nowMs }) =>
    unlock && nowMs < unlock.endMs && formatDate(unlock.startMs) < formatDate(nowMs),
  'an unlock shortened by a schedule': ({ model: { unlock } }) =>
    unlock && (unlock.endMs - unlock.startMs) % (5 * MINUTE_MS) !== 0,
  'an unlock ended by a focus session': ({ model }, previous) => previous.unlock && model.session,
  'a relock while the app is closed': ({ model: { unlock }, nowMs }) =>
    unlock && unlock.endMs <= nowMs,
  'a clock before the unlock': ({ nowMs }, { unlock }) => unlock && nowMs < unlock.startMs,
  'a clock before the focus session': ({ nowMs }, { session }) =>
    session && nowMs < session.startMs,
  'a Deep Focus session': ({ model }) => model.session?.difficulty === 'deep',
  'overlapping schedules': ({ model, nowMs }) => getActiveSchedules(model, nowMs).length > 1,
  'an active schedule with its own selection': ({ model, nowMs }) =>
    getActiveSchedules(model, nowMs).some((schedule) => schedule.tokens?.length),
  'a removal deferred by a restriction': ({ model, nowMs, isAppOpen }) =>
    isAppOpen &&
    model.entries.some((entry) => entry.deselectedDate && entry.deselectedDate < formatDate(nowMs)),
  'a grant after a revocation': ({ model }, previous) =>
    model.isAuthorized && !previous.isAuthorized && previous.entries.length > 0,
  'a reset': ({ model }, previous) => previous.startDate && !model.startDate,
};

/** Events that the commands record, because they are not visible after the step. */
const REQUIRED_EVENTS = [
  'an action rejected with StorageError',
  'an action rejected with ScreenTimeError',
  'a failed write after the commit point',
  'a failed sync',
  'an interruption before the commit point',
  'an interruption after the commit point',
  'a missed relock',
];

/** Counts the executed steps, and how often they reach each required state and event. */
export class Coverage {
  stepCount = 0;
  readonly counts = new Map(
    [...Object.keys(REQUIRED_STATES), ...REQUIRED_EVENTS].map((name) => [name, 0]),
  );

  readonly recordEvent = (name: string) => {
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
  };

  recordStep(simulation: Simulation, previous: Model) {
    this.stepCount += 1;
    for (const [name, isReached] of Object.entries(REQUIRED_STATES)) {
      if (isReached(simulation, previous)) this.recordEvent(name);
    }
  }

  listNamesBelow(minCount: number) {
    return [...this.counts].filter(([, count]) => count < minCount).map(([name]) => name);
  }
}
