import { createScreenTime } from '@/services/ios/screenTime';
import { SCREEN_TIME_ERROR_CODES, ScreenTimeError } from '@/services/screenTime';

import { createNativeError, createNativeEvents } from './nativeModule';

describe('errors', () => {
  test.each(SCREEN_TIME_ERROR_CODES)('keeps the native code %s', async (code) => {
    const screenTime = createScreenTime({ lift: () => Promise.reject(createNativeError(code)) });

    await expect(screenTime.lift('app:a')).rejects.toMatchObject({
      code,
      message: 'native message',
    });
  });

  test.each([
    ["one of Expo's codes", createNativeError('ERR_ARGUMENT_CAST')],
    ['an error without a code', new Error('failure')],
    ['a value that is not an error', 'failure'],
  ])('maps %s to unknown', async (_, error) => {
    const screenTime = createScreenTime({ lift: () => Promise.reject(error) });

    await expect(screenTime.lift('app:a')).rejects.toMatchObject({ code: 'unknown' });
  });

  test.each([
    ['getAuthorizationStatus', []],
    ['requestAuthorization', []],
    ['presentPicker', [[]]],
    ['applyLocks', [[]]],
    ['scheduleRelock', ['app:a', new Date(2000), new Date(1000)]],
    ['lift', ['app:a']],
    ['endUnlock', []],
    ['publishFocusSession', [null]],
    ['publishSchedules', [[]]],
    ['publishLives', ['2027-01-11', 0, 3]],
    ['getShieldedCount', []],
    ['clearAll', []],
  ])('%s rejects with a ScreenTimeError', async (methodName, parameters) => {
    const screenTime = createScreenTime({
      [methodName]: () => Promise.reject(createNativeError('unauthorized')),
    });

    await expect(screenTime[methodName](...parameters)).rejects.toBeInstanceOf(ScreenTimeError);
  });
});

test.each([
  ['scheduleRelock', ['app:a', new Date(300_800), new Date(800)], ['app:a', 300_800, 800]],
  ['publishFocusSession', [new Date(900_000)], [900_000]],
  ['publishFocusSession', [null], [null]],
  ['publishSchedules', [[{ name: 'Work' }]], ['[{"name":"Work"}]']],
  ['publishLives', ['2027-01-11', 1, 3], ['2027-01-11', 1, 3]],
])('%s converts %j for Swift', async (methodName, parameters, expectedParameters) => {
  const nativeFunction = jest.fn().mockResolvedValue(undefined);

  await createScreenTime({ [methodName]: nativeFunction })[methodName](...parameters);

  expect(nativeFunction).toHaveBeenCalledWith(...expectedParameters);
});

test('shares one authorization request between overlapping calls', async () => {
  const requestAuthorization = jest.fn().mockResolvedValue(undefined);
  const screenTime = createScreenTime({ requestAuthorization });

  await Promise.all([screenTime.requestAuthorization(), screenTime.requestAuthorization()]);

  expect(requestAuthorization).toHaveBeenCalledTimes(1);
});

test('requests authorization again after a refusal', async () => {
  const requestAuthorization = jest
    .fn()
    .mockRejectedValueOnce(createNativeError('refused'))
    .mockResolvedValue(undefined);
  const screenTime = createScreenTime({ requestAuthorization });
  await Promise.allSettled([screenTime.requestAuthorization()]);

  await screenTime.requestAuthorization();

  expect(requestAuthorization).toHaveBeenCalledTimes(2);
});

test('reports day ends until the listener is removed', () => {
  const events = createNativeEvents();
  const listener = jest.fn();
  const unsubscribe = createScreenTime(events).onDayEnd(listener);

  events.emit('onDayEnd');
  unsubscribe();
  events.emit('onDayEnd');

  expect(listener).toHaveBeenCalledTimes(1);
});
