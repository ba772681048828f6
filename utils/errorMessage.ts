import { MAX_MONITORED_TIME_RANGES } from '@/domain/platformLimits';
import { RuleError, type RuleViolation } from '@/domain/ruleError';
import { MAX_TOKENS_PER_KIND } from '@/domain/tokens';
import { BillingError, type BillingErrorCode } from '@/services/billing';
import { ScreenTimeError, type ScreenTimeErrorCode } from '@/services/screenTime';
import { BillingTimeoutError } from '@/store/billingTimeout';
import { StorageError } from '@/store/persistence/storageError';

import { formatTokenCounts } from './formatCount';

const UNAUTHORIZED_MESSAGE = 'Screen Time access is off. Turn it back on first.';
const SCREEN_TIME_FAILURE_MESSAGE = 'Screen Time didn’t respond, so nothing changed. Try again.';

const RULE_MESSAGES = {
  alreadyUnlocked: 'That app is already unlocked.',
  challengeRequired: 'This schedule is active, so changing it takes a challenge.',
  deepFocus: 'Deep Focus can’t be cancelled.',
  emptySelection: 'Choose at least one app',
  focusSessionRunning: 'A focus session is running. Try again when it ends.',
  noLives: 'No unlocks left. Back tomorrow',
  notLocked: 'That app is no longer locked.',
  premiumRequired: 'That needs Thrice Premium.',
  schedulesUnreadable: 'Your schedules couldn’t be read. Set them up again or clear them first.',
  timeRangeLimit: `iOS can follow ${MAX_MONITORED_TIME_RANGES} different time ranges for schedules with their own apps. Reuse another schedule’s times, or use all your locked apps.`,
  unauthorized: UNAUTHORIZED_MESSAGE,
};

const SCREEN_TIME_MESSAGES: Partial<Record<ScreenTimeErrorCode, string>> = {
  refused:
    'Access wasn’t allowed, so nothing can be locked. Thrice never sees what you do in your apps.',
  noPasscode: 'Screen Time needs a passcode on this iPhone. Set one in Settings, then try again.',
  noAccount: 'Screen Time needs an iCloud account. Sign in from Settings, then try again.',
  offline: 'iOS needs the internet once to allow Screen Time access. Connect, then try again.',
  restricted:
    'A restriction on this iPhone blocks Screen Time access. Ask whoever manages it to lift the restriction.',
  unauthorized: UNAUTHORIZED_MESSAGE,
};

const BILLING_MESSAGES: Record<BillingErrorCode, string> = {
  offline: 'The App Store can’t be reached. Check your connection.',
  notAllowed: 'Purchases are turned off on this iPhone.',
  productUnavailable: 'Premium isn’t available in your App Store right now.',
  unverified: 'The App Store couldn’t verify this purchase. Try Restore.',
  unknown: 'The App Store couldn’t complete that.',
};

export function getViolationMessage(violation: RuleViolation): string {
  switch (violation.code) {
    case 'restricted':
      return `Locked by ${violation.restrictionName}`;
    case 'tokenLimit': {
      const { excessAppCount: appCount, excessWebsiteCount: websiteCount } = violation;
      const excess = formatTokenCounts({ appCount, websiteCount });
      return `Remove ${excess} that you just added. iOS locks up to ${MAX_TOKENS_PER_KIND} apps and ${MAX_TOKENS_PER_KIND} websites, counting those in schedules. Older ones you remove count until tomorrow.`;
    }
    default:
      return RULE_MESSAGES[violation.code];
  }
}

/** Returns the text that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RuleError) return getViolationMessage(error.violation);
  if (error instanceof BillingError) return BILLING_MESSAGES[error.code];
  if (error instanceof BillingTimeoutError) return 'The App Store is taking too long.';
  if (error instanceof ScreenTimeError) {
    return SCREEN_TIME_MESSAGES[error.code] ?? SCREEN_TIME_FAILURE_MESSAGE;
  }
  if (error instanceof StorageError) {
    return 'Couldn’t save, so nothing changed. Is your iPhone out of space?';
  }
  return 'Something went wrong. Try again.';
}
