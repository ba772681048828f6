import { FakeClock } from '@/dev/clock.fake';

test('fires timers in deadline order, with the clock at each deadline', () => {
  const clock = new FakeClock(new Date(0));
  const firedAtMs = [];
  const recordTime = () => firedAtMs.push(clock.getNow().getTime());
  clock.setTimer(new Date(2000), recordTime);
  clock.setTimer(new Date(1000), recordTime);

  clock.advance(5000);

  expect(firedAtMs).toEqual([1000, 2000]);
});

test('does not count a change of the time as elapsed time', () => {
  const clock = new FakeClock(new Date(0));

  clock.advance(1000);
  clock.setTime(new Date(60_000));

  expect(clock.getMonotonicMs()).toBe(1000);
});

test('fires an overdue timer asynchronously', async () => {
  const clock = new FakeClock(new Date(1000));
  const events = [];

  clock.setTimer(new Date(0), () => events.push('fired'));
  events.push('returned');
  await Promise.resolve();

  expect(events).toEqual(['returned', 'fired']);
});

test('defers the timers of a suspended app until it resumes', () => {
  const clock = new FakeClock(new Date(0));
  const firedAtMs = [];
  clock.setTimer(new Date(1000), () => firedAtMs.push(clock.getNow().getTime()));

  clock.setAppSuspended(true);
  clock.advance(5000);
  clock.setAppSuspended(false);

  expect(firedAtMs).toEqual([5000]);
});
