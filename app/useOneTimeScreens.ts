import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useRunAction } from '@/hooks/useRunAction';
import {
  acknowledgeFocusSession,
  acknowledgeLevel,
  dismissNotificationPrompt,
} from '@/store/actions/settings';
import { selectPendingAnnouncement, type Announcement } from '@/store/announcements';

import type { RootParamList, RootScreenProps } from './routes';

export const ONE_TIME_ROUTES: (keyof RootParamList)[] = [
  'FocusComplete',
  'TierChange',
  'NotificationPrompt',
];

/** Opens the screen of each pending announcement, but never on top of another flow. */
export function useOneTimeScreens(navigation: RootScreenProps<'Tabs'>['navigation']): void {
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const announcement = useSelector(selectPendingAnnouncement, shallowEqual);
  // When the acknowledgement cannot be saved, this keeps the screen from reopening in a loop.
  const shownAnnouncementRef = useRef<Announcement | null>(null);

  useEffect(() => {
    if (!isFocused || !announcement || announcement === shownAnnouncementRef.current) return;
    shownAnnouncementRef.current = announcement;

    switch (announcement.type) {
      case 'focusComplete':
        navigation.navigate('FocusComplete', { session: announcement.session });
        void runAction(acknowledgeFocusSession(announcement.session.id));
        break;
      case 'tierChange':
        navigation.navigate('TierChange', announcement);
        void runAction(acknowledgeLevel(announcement.level));
        break;
      case 'notificationPrompt':
        navigation.navigate('NotificationPrompt');
        void runAction(dismissNotificationPrompt());
    }
  }, [announcement, isFocused, navigation, runAction]);
}
