import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

import type { RootScreenProps } from './routes';
import { ONE_TIME_ROUTES } from './useOneTimeScreens';

/** Leads to Home when the user opens a notification. */
export function useNotificationLink(navigation: RootScreenProps<'Tabs'>['navigation']): void {
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.onOpen(() => {
        // A one-time screen would not return, so it stays open above Home.
        const { routes } = navigation.getState();
        const hasOneTimeScreen = routes.some((route) => ONE_TIME_ROUTES.includes(route.name));
        if (hasOneTimeScreen || routes.length === 1) navigation.setParams({ screen: 'Home' });
        else navigation.popTo('Tabs', { screen: 'Home' });
      }),
    [navigation, notifications],
  );
}
