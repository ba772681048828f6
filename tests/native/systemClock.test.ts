import { systemClock } from '@/services/systemClock';

beforeEach(() => {
  jest.useFakeTimers({ now: 10_000 });
});

function recordCallbackTimes(deadlineMs) {
  const callbackTimes = [];
  const cancelTimer = systemClock.setTimer(new Date(deadlineMs), () =>
    callbackTimes.push(Date.now()),
  );
  return { callbackTimes, cancelTimer };
}

test('calls a timer once at its deadline', () => {
  const { callbackTimes } = recordCallbackTimes(15_000);

  jest.runAllTimers();

  expect(callbackTimes).toEqual([15_000]);
});

test('does not call an overdue timer synchronously', () => {
  const { callbackTimes } = recordCallbackTimes(5000);

  expect(callbackTimes).toEqual([]);
});

test("waits for the deadline after the device's time moves back", () => {
  const { callbackTimes } = recordCallbackTimes(15_000);

  jest.setSystemTime(0);
  jest.runAllTimers();

  expect(callbackTimes).toEqual([15_000]);
});

test('cancels a timer that was restarted', () => {
  const { callbackTimes, cancelTimer } = recordCallbackTimes(15_000);
  jest.setSystemTime(0);
  jest.advanceTimersByTime(5000);

  cancelTimer();
  jest.runAllTimers();

  expect(callbackTimes).toEqual([]);
});
