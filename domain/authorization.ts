import type { Settings } from './records';
import { RuleError } from './ruleError';

export function isAuthorized(settings: Settings): boolean {
  return settings.authorizationStatus === 'approved';
}

export function assertAuthorized(settings: Settings): void {
  if (!isAuthorized(settings)) throw new RuleError({ code: 'unauthorized' });
}
