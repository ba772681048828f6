import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { ChallengeFlow } from '@/components/challenge/ChallengeFlow';
import { DurationStep } from '@/components/unlock/DurationStep';
import { useEarlyEndTime } from '@/components/unlock/useEarlyEndTime';
import { useOverlay } from '@/context/OverlayContext';
import type { ChallengeType } from '@/domain/records';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRunAction } from '@/hooks/useRunAction';
import { cancelUnlockAttempt, startUnlock } from '@/store/actions/unlock';
import type { RootState } from '@/store/createAppStore';
import { selectSettings, selectUnlockViolation } from '@/store/selectors';
import { getViolationMessage } from '@/utils/errorMessage';

import type { RootScreenProps } from './routes';

export function UnlockScreen({ route }: RootScreenProps<'Unlock'>): ReactElement {
  const { token } = route.params;
  const { showToast } = useOverlay();
  const runAction = useRunAction();
  const closeScreen = useCloseScreen();
  const [durationMin, setDurationMin] = useState(useSelector(selectSettings).defaultUnlockMin);
  const [isChallengeStarted, setIsChallengeStarted] = useState(false);
  const earlyEndTime = useEarlyEndTime(durationMin);
  const isClosingRef = useRef(false);

  const violationMessage = useSelector((state: RootState) => {
    const violation = selectUnlockViolation(state, token);
    return violation && getViolationMessage(violation);
  });

  // A restriction that starts, or a revocation, closes the flow with nothing spent.
  useEffect(() => {
    if (!violationMessage || isClosingRef.current) return;
    isClosingRef.current = true;
    showToast(violationMessage, 'info');
    closeScreen();
  }, [closeScreen, showToast, violationMessage]);

  async function unlockApp(challengeType: ChallengeType): Promise<void> {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    const isUnlocked = await runAction(
      startUnlock({ appToken: token, durationMin, challengeType }),
    );
    if (isUnlocked) showToast('Unlocked. You can open it now.', 'success');
    closeScreen();
  }

  function cancelUnlock(): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    closeScreen();
    void runAction(cancelUnlockAttempt());
  }

  return isChallengeStarted ? (
    <ChallengeFlow
      title={earlyEndTime ? `Unlock until ${earlyEndTime}` : `Unlock for ${durationMin} min`}
      submitLabel="Unlock"
      cancelLabel="Keep it locked"
      onPass={unlockApp}
      onCancel={cancelUnlock}
    />
  ) : (
    <DurationStep
      token={token}
      durationMin={durationMin}
      onChangeDuration={setDurationMin}
      onStart={() => setIsChallengeStarted(true)}
      onCancel={cancelUnlock}
    />
  );
}
