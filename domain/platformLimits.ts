import type { LockedSelection, Schedule } from './records';
import { RuleError } from './ruleError';
import { getOwnTokens } from './schedule';
import { countTokens, MAX_TOKENS_PER_KIND } from './tokens';

/** What remains of iOS's 20 monitored activities for schedules with their own selection. */
export const MAX_MONITORED_TIME_RANGES = 16;

/** Disabled schedules count too, so that enabling one can never exceed a limit. */
export function assertPlatformLimits(selection: LockedSelection, schedules: Schedule[]): void {
  const { appCount, websiteCount } = countTokens([
    ...selection.entries.map((entry) => entry.token),
    ...schedules.flatMap(getOwnTokens),
  ]);
  const excessAppCount = Math.max(appCount - MAX_TOKENS_PER_KIND, 0);
  const excessWebsiteCount = Math.max(websiteCount - MAX_TOKENS_PER_KIND, 0);
  if (excessAppCount > 0 || excessWebsiteCount > 0) {
    throw new RuleError({ code: 'tokenLimit', excessAppCount, excessWebsiteCount });
  }

  const timeRanges = schedules
    .filter((schedule) => schedule.appSelectionToken !== null)
    .map((schedule) => `${schedule.startMin}-${schedule.endMin}`);
  if (new Set(timeRanges).size > MAX_MONITORED_TIME_RANGES) {
    throw new RuleError({ code: 'timeRangeLimit' });
  }
}
