import { cancelFocusSession } from '@/store/actions/focusSession';
import { requestNotificationPermission } from '@/store/actions/permissions';
import { endUnlock } from '@/store/actions/unlock';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { APP_A, APP_B, APP_C, getTimeToday } from '../support/records';
import { saveDailySchedule, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

describe('with permission and an unlock until 10:10', () => {
  beforeEach(async () => {
    await app.dispatch(requestNotificationPermission());
    await app.dispatch(unlockApp(APP_A, 10));
  });

  test('warns one minute before the relock', () => {
    expect(app.services.notifications.scheduled).toMatchObject([
      { id: 'relockWarning', deliverAt: getTimeToday('10:09') },
    ]);
  });

  test.each([
    ['another unlock', 'relockWarning', '10:14', unlockApp(APP_B, 15)],
    [
      'a schedule from 10:04',
      'relockWarning',
      '10:03',
      saveDailySchedule('Work', '10:04', '17:00'),
    ],
    ['a focus session', 'focusSessionEnd', '10:30', startSession(30)],
  ])('after %s, holds only %s at %s', async (_description, id, timeOfDay, action) => {
    await app.dispatch(action);

    expect(app.services.notifications.scheduled).toMatchObject([
      { id, deliverAt: getTimeToday(timeOfDay) },
    ]);
  });

  test('cancels the warning on "Lock now"', async () => {
    await app.dispatch(endUnlock());

    expect(app.services.notifications.scheduled).toEqual([]);
  });

  test('cancels the announcement of a cancelled focus session', async () => {
    await app.dispatch(startSession());

    await app.dispatch(cancelFocusSession());

    expect(app.services.notifications.scheduled).toEqual([]);
  });

  test('warns once although the app is opened in the last minute', async () => {
    const onDeliver = jest.fn();
    app.services.notifications.onDeliver(onDeliver);
    await app.advanceSeconds(570);

    await app.enterForeground();

    expect(onDeliver).toHaveBeenCalledTimes(1);
  });
});

test('unlocks although the permission was refused', async () => {
  app.services.notifications.setPermissionAnswer('denied');
  await app.dispatch(requestNotificationPermission());

  await app.dispatch(unlockApp(APP_A));

  expect(app.status.notificationPermission).toBe('denied');
  expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
});

test('schedules the warning when the permission is granted in Settings during an unlock', async () => {
  await app.dispatch(unlockApp());
  app.services.notifications.setPermission('granted');

  await app.enterForeground();

  expect(app.services.notifications.scheduled).toMatchObject([{ id: 'relockWarning' }]);
});

test('unlocks and reports the failure when scheduling fails', async () => {
  app.services.notifications.replaceScheduled = () => Promise.reject(new Error('Injected failure'));

  await app.dispatch(unlockApp(APP_A));

  expect(app.status.hasNotificationFailed).toBe(true);
  expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
});
