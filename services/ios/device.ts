import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import type { Device } from '@/services/device';

import { createRegion } from './region';

export const device: Device = {
  getAppVersion: () => `${nativeApplicationVersion} (${nativeBuildVersion})`,
  getRegion: () => createRegion(getLocales()[0], getCalendars()[0]),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  openSettings: () => Linking.openSettings(),
  onForegroundChange: (listener) => {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
