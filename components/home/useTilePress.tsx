import { useStore } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import type { Token } from '@/domain/records';
import { useRunAction } from '@/hooks/useRunAction';
import { endUnlock } from '@/store/actions/unlock';
import type { RootState } from '@/store/createAppStore';
import { selectUnlockViolation } from '@/store/selectors';
import { getViolationMessage } from '@/utils/errorMessage';

import { MessageSheet } from '../overlay/MessageSheet';

const NOTICES = {
  noLives: { icon: 'moon', message: 'Your hearts refill at midnight.' },
  restricted: { icon: 'lock', message: 'Unlocks are paused until it ends.' },
} as const;

/** Returns the press handler of a tile: it starts an unlock, or explains why it cannot. */
export function useTilePress(onUnlock: (token: Token) => void): (token: Token) => void {
  const { AppIcon } = useServices();
  const { showSheet, showToast } = useOverlay();
  const store = useStore<RootState>();
  const runAction = useRunAction();

  return (token) => {
    const violation = selectUnlockViolation(store.getState(), token);
    if (!violation) {
      onUnlock(token);
    } else if (violation.code === 'alreadyUnlocked') {
      showSheet(
        <MessageSheet
          artwork={<AppIcon token={token} size={62} />}
          title="Finished early?"
          message="Locking it now won’t return the heart."
          confirmAction={{ label: 'Lock now', onPress: () => runAction(endUnlock()) }}
          dismissLabel="Keep it open"
        />,
      );
    } else if (violation.code === 'noLives' || violation.code === 'restricted') {
      const title = getViolationMessage(violation);
      showSheet(<MessageSheet {...NOTICES[violation.code]} title={title} dismissLabel="OK" />);
    } else {
      showToast(getViolationMessage(violation), 'error');
    }
  };
}
