import { useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { DEFAULT_FOCUS_MIN, isDifficultyAvailable } from '@/domain/focusSession';
import type { Difficulty } from '@/domain/records';
import { useRunAction } from '@/hooks/useRunAction';
import { startFocusSession } from '@/store/actions/focusSession';
import {
  selectFocusSessions,
  selectHasLockedApps,
  selectIsAuthorized,
  selectIsPremium,
} from '@/store/selectors';
import { formatDuration } from '@/utils/formatDuration';

import { AuthorizationBanner } from '../AuthorizationBanner';
import { Button } from '../Button';
import { CenteredContent } from '../CenteredContent';
import { MessageSheet } from '../overlay/MessageSheet';
import { Pill } from '../Pill';
import { Screen } from '../Screen';
import { TabHeader } from '../TabHeader';
import { DifficultyOptions } from './DifficultyOptions';
import { DurationDial } from './DurationDial';

interface FocusSetupProps {
  onOpenHistory: () => void;
  onChooseApps: () => void;
  onUpgrade: () => void;
}

export function FocusSetup({
  onOpenHistory,
  onChooseApps,
  onUpgrade,
}: FocusSetupProps): ReactElement {
  const { showSheet } = useOverlay();
  const runAction = useRunAction();
  const isAuthorized = useSelector(selectIsAuthorized);
  const isPremium = useSelector(selectIsPremium);
  const hasLockedApps = useSelector(selectHasLockedApps);
  const lastSession = useSelector(selectFocusSessions).at(-1);

  const [durationMin, setDurationMin] = useState(lastSession?.durationMin ?? DEFAULT_FOCUS_MIN);
  // A premium difficulty stays requested, so it is selected as soon as the purchase completes.
  const [requestedDifficulty, setRequestedDifficulty] = useState(lastSession?.difficulty ?? 'easy');
  const difficulty = isDifficultyAvailable(requestedDifficulty, isPremium)
    ? requestedDifficulty
    : 'easy';

  function requestDifficulty(nextDifficulty: Difficulty): void {
    setRequestedDifficulty(nextDifficulty);
    if (!isDifficultyAvailable(nextDifficulty, isPremium)) onUpgrade();
  }

  function startSession(): Promise<boolean> {
    return runAction(startFocusSession({ durationMin, difficulty }));
  }

  function confirmDeepFocus(): void {
    showSheet(
      <MessageSheet
        icon="anchor"
        title={`No way out for ${formatDuration(durationMin)}`}
        message="Deep Focus can’t be cancelled, and nothing can be unlocked until it ends."
        confirmAction={{ label: 'Start Deep Focus', onPress: startSession }}
        dismissLabel="Not yet"
      />,
    );
  }

  const action = hasLockedApps
    ? { label: 'Start focus', onPress: difficulty === 'deep' ? confirmDeepFocus : startSession }
    : { label: 'Choose apps to lock first', onPress: onChooseApps };

  return (
    <Screen
      header={
        <TabHeader title="Focus">
          <Pill icon="clock" label="History" onPress={onOpenHistory} />
        </TabHeader>
      }
      footer={<Button {...action} isDisabled={!isAuthorized} />}
    >
      <AuthorizationBanner onGranted={onChooseApps} />
      <CenteredContent>
        <DurationDial durationMin={durationMin} onChange={setDurationMin} />
      </CenteredContent>
      <DifficultyOptions
        difficulty={difficulty}
        isPremium={isPremium}
        onChange={requestDifficulty}
      />
    </Screen>
  );
}
