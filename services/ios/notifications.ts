import type * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '@/services/notifications';

/** expo-notifications truncates a date to whole seconds, and iOS rejects one that has passed. */
const MIN_DELIVERY_DELAY_MS = 2000;

export function createNotifications(library: typeof ExpoNotifications): Notifications {
  return {
    getPermission: async () => (await library.getPermissionsAsync()).status,
    requestPermission: async () => (await library.requestPermissionsAsync()).status,
    replaceScheduled: async (notifications) => {
      await library.cancelAllScheduledNotificationsAsync();
      for (const { id, title, body, deliverAt } of notifications) {
        await library.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true },
          trigger: {
            type: library.SchedulableTriggerInputTypes.DATE,
            date: Math.max(deliverAt.getTime(), Date.now() + MIN_DELIVERY_DELAY_MS),
          },
        });
      }
    },
    onOpen: (listener) => {
      function handleResponse(): void {
        library.clearLastNotificationResponse();
        listener();
      }

      const subscription = library.addNotificationResponseReceivedListener(handleResponse);
      // The response that launched the app arrives before JavaScript can subscribe.
      if (library.getLastNotificationResponse()) handleResponse();
      return () => subscription.remove();
    },
  };
}
