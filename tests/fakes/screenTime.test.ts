import { createFakeServices, terminateApp } from '@/dev/fakeServices';
import { getSampleAppIds } from '@/dev/sampleApps';

const MINUTE_MS = 60_000;

/** Locks one app, and unlocks it from 10:00 to 10:05. */
async function startUnlock() {
  const services = createFakeServices(new Date('2026-03-11T10:00'));
  const { screenTime, clock } = services;
  const token = screenTime.getToken('glimpse');
  await screenTime.requestAuthorization();
  await screenTime.applyLocks([token]);
  await screenTime.scheduleRelock(token, new Date('2026-03-11T10:05'), clock.getNow());
  await screenTime.lift(token);
  return { services, screenTime, clock, token };
}

test('relocks while the app is closed', async () => {
  const { services, screenTime, clock, token } = await startUnlock();
  terminateApp(services);

  clock.advance(5 * MINUTE_MS);

  expect(screenTime.isShielded(token)).toBe(true);
});

test.each([
  { fault: 'dropNextCallback', elapsedMin: 5, isShielded: false },
  { fault: 'dropNextCallback', elapsedMin: 6, isShielded: true },
  { fault: 'dropNextRelock', elapsedMin: 6, isShielded: false },
  { fault: 'dropNextRelock', elapsedMin: 14 * 60, isShielded: true },
])(
  'after $fault and $elapsedMin min, isShielded is $isShielded',
  async ({ fault, elapsedMin, isShielded }) => {
    const { screenTime, clock, token } = await startUnlock();
    screenTime[fault]();

    clock.advance(elapsedMin * MINUTE_MS);

    expect(screenTime.isShielded(token)).toBe(isShielded);
  },
);

test.each([
  { elapsedMin: 59, isShielded: false },
  { elapsedMin: 60, isShielded: true },
  { elapsedMin: 120, isShielded: false },
])(
  '$elapsedMin min after 10:00, isShielded is $isShielded for an 11:00 to 12:00 schedule',
  async ({ elapsedMin, isShielded }) => {
    const { screenTime, clock } = await startUnlock();
    const token = screenTime.getToken('loop');
    const wednesdayStartMin = 3 * 1440;
    const ranges = [{ start: wednesdayStartMin + 660, end: wednesdayStartMin + 720 }];
    await screenTime.publishSchedules([
      { name: 'Study', ranges, tokens: [token], startMin: 660, endMin: 720 },
    ]);

    clock.advance(elapsedMin * MINUTE_MS);

    expect(screenTime.isShielded(token)).toBe(isShielded);
  },
);

test('does not enforce a token from before a revocation', async () => {
  const { screenTime, token: voidToken } = await startUnlock();
  await screenTime.endUnlock();
  screenTime.revokeAuthorization();
  await screenTime.requestAuthorization();
  const currentToken = screenTime.getToken('loop');

  await screenTime.applyLocks([voidToken, currentToken]);

  expect(screenTime.getShieldedTokens()).toEqual([currentToken]);
});

test('rejects 51 apps', async () => {
  const { screenTime } = await startUnlock();
  const tokens = getSampleAppIds(51).map((id) => screenTime.getToken(id));

  await expect(screenTime.applyLocks(tokens)).rejects.toMatchObject({ code: 'tokenLimitExceeded' });
});

test('reports a day end at each midnight', async () => {
  const { screenTime, clock } = await startUnlock();
  const dayEndTimes = [];
  screenTime.onDayEnd(() => dayEndTimes.push(clock.getNow()));

  clock.advance(48 * 60 * MINUTE_MS);

  expect(dayEndTimes).toEqual([new Date('2026-03-12T00:00'), new Date('2026-03-13T00:00')]);
});
