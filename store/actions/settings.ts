import { drawChallengeType } from '@/domain/challenge';
import type { Settings } from '@/domain/records';

import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

function updateSettings(changes: Partial<Settings>): AppThunk {
  return updateCollection('settings', ({ settings }) => ({ ...settings, ...changes }));
}

/** Ends onboarding without a selection. Saving a selection ends it too. */
export function skipAppSelection(): AppThunk {
  return updateSettings({ onboarded: true });
}

export function redrawChallengeType(): AppThunk {
  return (dispatch, _getState, { getRandomNumber }) =>
    dispatch(updateSettings({ challengeType: drawChallengeType(getRandomNumber) }));
}

export function acknowledgeLevel(level: number): AppThunk {
  return updateSettings({ acknowledgedLevel: level });
}

export function acknowledgeFocusSession(id: string): AppThunk {
  return updateSettings({ acknowledgedFocusSessionId: id });
}

export function dismissNotificationPrompt(): AppThunk {
  return updateSettings({ isNotificationPromptDismissed: true });
}
