import { addMinutes } from 'date-fns/addMinutes';

import type { ScheduledNotification } from '@/services/notifications';

import type { AppThunk, RootState } from './createAppStore';
import { selectActiveUnlock, selectIsAuthorized, selectRunningFocusSession } from './selectors';
import { updateStatus } from './statusSlice';

/** Makes the pending notifications match the state. A failure is reported in the status. */
export function syncNotifications(): AppThunk {
  return async (dispatch, getState, { notifications, clock }) => {
    try {
      const notificationPermission = await notifications.getPermission();
      const upcoming = getNotifications(getState()).filter(
        (notification) => notification.deliverAt > clock.getNow(),
      );
      await notifications.replaceScheduled(notificationPermission === 'granted' ? upcoming : []);
      dispatch(updateStatus({ notificationPermission, hasNotificationFailed: false }));
    } catch {
      dispatch(updateStatus({ hasNotificationFailed: true }));
    }
  };
}

function getNotifications(state: RootState): ScheduledNotification[] {
  const notifications: ScheduledNotification[] = [];
  const unlock = selectActiveUnlock(state);
  if (unlock && selectIsAuthorized(state)) {
    notifications.push({
      id: 'relockWarning',
      title: 'One minute left',
      body: 'Time to wrap up. Your app locks again in a minute.',
      deliverAt: addMinutes(unlock.endsAt, -1),
    });
  }
  const session = selectRunningFocusSession(state);
  if (session) {
    notifications.push({
      id: 'focusSessionEnd',
      title: 'Focus session complete',
      body: `You stayed with it for ${session.durationMin} minutes.`,
      deliverAt: new Date(session.endsAt),
    });
  }
  return notifications;
}
