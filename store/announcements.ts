import type { FocusSession } from '@/domain/records';

import type { RootState } from './createAppStore';
import { selectCollections, selectHasLockedApps, selectStatus } from './selectors';

/** Something that the user is shown once. */
export type Announcement =
  | { type: 'focusComplete'; session: FocusSession }
  | { type: 'tierChange'; previousLevel: number; level: number }
  | { type: 'notificationPrompt' };

/** Returns a new object on each call; compare results with `shallowEqual`. */
export function selectPendingAnnouncement(state: RootState): Announcement | null {
  const { focusSessions, focusFire, settings } = selectCollections(state);

  const session = focusSessions.at(-1);
  if (session?.state === 'completed' && session.id !== settings.acknowledgedFocusSessionId) {
    return { type: 'focusComplete', session };
  }
  if (focusFire.level !== settings.acknowledgedLevel) {
    return {
      type: 'tierChange',
      previousLevel: settings.acknowledgedLevel,
      level: focusFire.level,
    };
  }
  const canRequestPermission = selectStatus(state).notificationPermission === 'undetermined';
  if (
    canRequestPermission &&
    selectHasLockedApps(state) &&
    !settings.isNotificationPromptDismissed
  ) {
    return { type: 'notificationPrompt' };
  }
  return null;
}
