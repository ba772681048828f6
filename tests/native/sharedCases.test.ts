import { minutesInDay } from 'date-fns/constants';

import { FakeClock } from '@/dev/clock.fake';
import { FakeScreenTime } from '@/dev/screenTime.fake';
import { MINUTES_IN_WEEK } from '@/domain/weekRanges';
// SharedCasesTests.swift runs the same file against the Swift core.
import caseFile from '@/modules/screen-time/Tests/sharedCases.json';
import { ScreenTimeError } from '@/services/screenTime';

/** Delivers no monitor callback, so that a case controls each one. */
class ClockWithoutCallbacks extends FakeClock {
  setSystemTimer() {
    return () => {};
  }
}

function createSchedule({ day, ...schedule }) {
  const start = day * minutesInDay + schedule.startMin;
  const end = start + ((schedule.endMin - schedule.startMin + minutesInDay) % minutesInDay);
  const ranges = [
    { start, end: Math.min(end, MINUTES_IN_WEEK) },
    { start: 0, end: end - MINUTES_IN_WEEK },
  ];
  return { ...schedule, ranges: ranges.filter((range) => range.start < range.end) };
}

function createNumberedSchedule(scheduleNumber) {
  return createSchedule({
    name: `Schedule ${scheduleNumber}`,
    day: 0,
    startMin: 0,
    endMin: scheduleNumber,
    tokens: ['app:s'],
  });
}

function createTokens(prefix, length) {
  return Array.from({ length }, (_, index) => `${prefix}${index}`);
}

function createStepHandlers(screenTime, clock) {
  return {
    setTime: ({ time }) => clock.setTime(new Date(time)),
    runCallback: ({ time }) => {
      clock.setTime(new Date(time));
      screenTime.runMonitorCallback();
    },
    applyLocks: ({ tokens }) => screenTime.applyLocks(tokens),
    applyNumberedLocks: ({ appCount, websiteCount }) =>
      screenTime.applyLocks([
        ...createTokens('app:', appCount),
        ...createTokens('web:', websiteCount),
      ]),
    scheduleRelock: ({ token, endsAt }) =>
      screenTime.scheduleRelock(token, new Date(endsAt), clock.getNow()),
    lift: ({ token }) => screenTime.lift(token),
    unlock: async ({ token, endsAt }) => {
      await screenTime.scheduleRelock(token, new Date(endsAt), clock.getNow());
      await screenTime.lift(token);
    },
    endUnlock: () => screenTime.endUnlock(),
    publishFocusSession: ({ endsAt }) => screenTime.publishFocusSession(new Date(endsAt)),
    publishSchedules: ({ names }) =>
      screenTime.publishSchedules(
        caseFile.schedules.filter(({ name }) => names.includes(name)).map(createSchedule),
      ),
    publishNumberedSchedules: ({ count }) =>
      screenTime.publishSchedules(
        Array.from({ length: count }, (_, index) => createNumberedSchedule(index + 1)),
      ),
    publishLives: ({ date, livesUsed }) => screenTime.publishLives(date, livesUsed, 3),
    revokeAuthorization: () => screenTime.revokeAuthorization(),
    clearAll: () => screenTime.clearAll(),
  };
}

function describeShield({ kind, name, remainingLives }) {
  if (kind === 'restriction') return name;
  return kind === 'noLives' ? 'no lives' : `${remainingLives} lives`;
}

async function runSteps(steps) {
  const clock = new ClockWithoutCallbacks(new Date(0));
  const screenTime = new FakeScreenTime(clock);
  await screenTime.requestAuthorization();
  const stepHandlers = createStepHandlers(screenTime, clock);

  const errorCodes = [];
  for (const [stepName, parameters] of steps.flatMap(Object.entries)) {
    try {
      await stepHandlers[stepName](parameters);
    } catch (error) {
      if (!(error instanceof ScreenTimeError)) throw error;
      errorCodes.push(error.code);
    }
  }
  return {
    errorCodes,
    shieldedTokens: screenTime.getShieldedTokens().sort(),
    shield: describeShield(screenTime.getShieldContent()),
  };
}

test.each(caseFile.cases)('$name', async ({ steps, expected }) => {
  const result = await runSteps([...caseFile.setup, ...steps]);

  expect(result).toMatchObject({ errorCodes: [], ...expected });
});
