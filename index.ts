import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as ExpoNotifications from 'expo-notifications';
import { createElement } from 'react';

import { App } from '@/app/App';
import { loadNativeBilling } from '@/modules/billing';
import { loadNativeScreenTime } from '@/modules/screen-time';
import { AppIcon, AppName } from '@/services/ios/appLabel';
import { createBilling } from '@/services/ios/billing';
import { device } from '@/services/ios/device';
import { createNotifications } from '@/services/ios/notifications';
import { createScreenTime } from '@/services/ios/screenTime';
import { reloadOnTimeZoneChange } from '@/services/ios/timeZone';
import type { Services } from '@/services/services';
import { systemClock } from '@/services/systemClock';

import identifiers from './identifiers.json';

const services: Services = {
  screenTime: createScreenTime(loadNativeScreenTime()),
  billing: createBilling(loadNativeBilling(), identifiers.premiumProductId),
  notifications: createNotifications(ExpoNotifications),
  storage: AsyncStorage,
  clock: systemClock,
  device,
  getRandomNumber: Math.random,
  AppIcon,
  AppName,
};

reloadOnTimeZoneChange(services, () => getCalendars()[0].timeZone, reloadAppAsync);
registerRootComponent(() => createElement(App, { services }));
