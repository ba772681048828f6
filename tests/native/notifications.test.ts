import { createNotifications } from '@/services/ios/notifications';

import { createNativeEvents } from './nativeModule';

function createLibrary({ lastResponse = null } = {}) {
  const events = createNativeEvents();
  const requests = [];
  return {
    requests,
    emitResponse: () => events.emit('response'),
    SchedulableTriggerInputTypes: { DATE: 'date' },
    cancelAllScheduledNotificationsAsync: async () => requests.splice(0),
    scheduleNotificationAsync: async (request) => requests.push(request),
    addNotificationResponseReceivedListener: (listener) => events.addListener('response', listener),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => {
      lastResponse = null;
    },
  };
}

function createNotification(id, deliverAtMs) {
  return { id, title: 'Title', body: 'Body', deliverAt: new Date(deliverAtMs) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 10_000 });
});

test('replaces the scheduled notifications', async () => {
  const library = createLibrary();
  const notifications = createNotifications(library);
  await notifications.replaceScheduled([createNotification('first', 60_000)]);

  await notifications.replaceScheduled([createNotification('second', 90_000)]);

  expect(library.requests).toMatchObject([{ identifier: 'second', trigger: { date: 90_000 } }]);
});

test('delays a notification that is already due by 2 s', async () => {
  const library = createLibrary();

  await createNotifications(library).replaceScheduled([createNotification('due', 10_000)]);

  expect(library.requests[0].trigger.date).toBe(12_000);
});

test('reports the notification that launched the app once', () => {
  const notifications = createNotifications(createLibrary({ lastResponse: {} }));
  const listener = jest.fn();

  notifications.onOpen(listener);
  notifications.onOpen(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports opened notifications until the listener is removed', () => {
  const library = createLibrary();
  const listener = jest.fn();
  const unsubscribe = createNotifications(library).onOpen(listener);

  library.emitResponse();
  unsubscribe();
  library.emitResponse();

  expect(listener).toHaveBeenCalledTimes(1);
});
