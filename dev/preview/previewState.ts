import { startOfMinute } from 'date-fns/startOfMinute';

import type { AuthorizationStatus, Token } from '@/domain/records';
import type { NotificationPermission, ScheduledNotification } from '@/services/notifications';
import type { ScreenTimeErrorCode } from '@/services/screenTime';

import type { BillingOutcome } from '../billing.fake';
import type { FakeServices } from '../fakeServices';
import type { PermissionAnswer } from '../notifications.fake';
import { type Faults, getFaults } from './faults';
import type { ShieldContent } from '../screenTime/lockSnapshot';
import { parseToken } from '../screenTime/sampleTokens';

export type ForegroundApp =
  { kind: 'thrice' } | { kind: 'settings' } | { kind: 'sampleApp'; sampleAppId: string };

/** What the simulated iPhone shows. */
export interface ScreenState {
  /** Identifies the app's process; null while the app is closed. */
  launchId: number | null;
  foregroundApp: ForegroundApp;
  /** Null while the picker is closed. */
  pickerInitialIds: string[] | null;
  bannerNotification: ScheduledNotification | null;
  /** Applies only to a window that is too narrow for the controls. */
  areControlsOpen: boolean;
}

/** An immutable copy of the fakes' state, since React cannot observe their mutable fields. */
export interface ServicesState {
  /** Truncated to the minute, so that the preview renders at most once a minute when idle. */
  time: Date;
  authorizationStatus: AuthorizationStatus;
  authorizationError: ScreenTimeErrorCode | null;
  lockedAppIds: string[];
  shieldedAppIds: string[];
  shieldContent: ShieldContent;
  notificationPermission: NotificationPermission;
  notificationAnswer: PermissionAnswer;
  billingOutcome: BillingOutcome;
  isPurchased: boolean;
  hasScreenReader: boolean;
  faults: Faults;
}

export type PreviewState = ScreenState & ServicesState;

export function getServicesState(services: FakeServices): ServicesState {
  const { clock, screenTime, notifications, billing, device } = services;
  const { authorizationStatus, authorizationError, snapshot } = screenTime.getState();
  return {
    time: startOfMinute(clock.getNow()),
    authorizationStatus,
    authorizationError,
    lockedAppIds: snapshot.lockedTokens.map(getSampleAppId),
    shieldedAppIds: screenTime.getShieldedTokens().map(getSampleAppId),
    shieldContent: screenTime.getShieldContent(),
    notificationPermission: notifications.permission,
    notificationAnswer: notifications.permissionAnswer,
    billingOutcome: billing.getState().outcome,
    isPurchased: billing.getState().entitlement?.premium ?? false,
    hasScreenReader: device.hasScreenReader,
    faults: getFaults(services),
  };
}

function getSampleAppId(token: Token): string {
  return parseToken(token).sampleAppId;
}
