import { useEffect, useState, type ReactElement } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import type { Token } from '@/domain/records';
import { useRunAction } from '@/hooks/useRunAction';
import { endUnlock } from '@/store/actions/unlock';
import type { RootState } from '@/store/createAppStore';
import { selectUnlockViolation } from '@/store/selectors';
import { getViolationMessage } from '@/utils/errorMessage';

import { useResumeMessage } from './useResumeMessage';
import { MessageSheet } from '../overlay/MessageSheet';

interface TileSheetProps {
  token: Token;
}

/** Explains why `token` cannot be unlocked, and closes when that reason ends. */
export function TileSheet({ token }: TileSheetProps): ReactElement | null {
  const { AppIcon } = useServices();
  const { closeSheet } = useOverlay();
  const runAction = useRunAction();
  const resumeMessage = useResumeMessage();
  const violation = useSelector(
    (state: RootState) => selectUnlockViolation(state, token),
    shallowEqual,
  );
  const [initialCode] = useState(violation?.code);

  useEffect(() => {
    if (violation?.code !== initialCode) closeSheet();
  }, [closeSheet, initialCode, violation]);

  if (!violation) return null;
  const reason = getViolationMessage(violation);
  const delayMessage = `${resumeMessage ?? 'Your hearts refill at midnight'}.`;

  switch (violation.code) {
    case 'alreadyUnlocked':
      return (
        <MessageSheet
          artwork={<AppIcon token={token} size={62} />}
          title="Finished early?"
          message="Locking it now won’t return the heart."
          confirmAction={{ label: 'Lock now', onPress: () => runAction(endUnlock()) }}
          dismissLabel="Keep it open"
        />
      );
    case 'noLives':
      return <MessageSheet icon="moon" title={reason} message={delayMessage} />;
    case 'restricted':
      return <MessageSheet icon="lock" title={reason} message={delayMessage} />;
    default:
      return <MessageSheet icon="alert-triangle" title="Unlocks are paused" message={reason} />;
  }
}
