import { useEffect, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { ChallengeFlow } from '@/components/challenge/ChallengeFlow';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRunAction } from '@/hooks/useRunAction';
import { cancelFocusSession } from '@/store/actions/focusSession';
import { selectIsAuthorized, selectIsFocusRunning } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function FocusExitScreen({ navigation, route }: RootScreenProps<'FocusExit'>): ReactElement {
  const runAction = useRunAction();
  const closeScreen = useCloseScreen();
  const isRunning = useSelector(selectIsFocusRunning);
  const isAuthorized = useSelector(selectIsAuthorized);

  // Covers a cancellation, a revocation and a timer that ends during the challenges.
  useEffect(() => {
    if (!isRunning || !isAuthorized) closeScreen();
  }, [closeScreen, isAuthorized, isRunning]);

  async function cancelSession(): Promise<void> {
    const isCancelled = await runAction(cancelFocusSession());
    if (!isCancelled) closeScreen();
  }

  return (
    <ChallengeFlow
      title="Leave focus early"
      submitLabel="End session"
      cancelLabel="Stay focused"
      isHard={route.params.difficulty === 'medium'}
      onPass={cancelSession}
      onCancel={navigation.goBack}
    />
  );
}
