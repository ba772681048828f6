import { useOverlay } from '@/context/OverlayContext';
import { RuleError } from '@/domain/ruleError';
import type { ScheduleChange } from '@/domain/scheduleChange';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { changeSchedule } from '@/store/actions/schedule';
import { getErrorMessage } from '@/utils/errorMessage';

/** Returns a function that applies a change and reports whether it was saved. */
export function useScheduleChange(
  onChallengeRequired: (change: ScheduleChange) => void,
): (change: ScheduleChange) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showToast } = useOverlay();

  return async (change) => {
    try {
      await dispatch(changeSchedule(change));
      return true;
    } catch (error) {
      if (isChallengeRequired(error)) onChallengeRequired(change);
      else showToast(getErrorMessage(error), 'error');
      return false;
    }
  };
}

function isChallengeRequired(error: unknown): boolean {
  return error instanceof RuleError && error.violation.code === 'challengeRequired';
}
