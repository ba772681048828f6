import { useEffect, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { ChallengeFlow } from '@/components/challenge/ChallengeFlow';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRunAction } from '@/hooks/useRunAction';
import { changeSchedule } from '@/store/actions/schedule';
import { selectIsAuthorized } from '@/store/selectors';

import type { RootScreenProps } from './routes';

const CHANGE_LABELS = { save: 'Change', setEnabled: 'Turn off', delete: 'Delete' };

export function ScheduleChallengeScreen({
  navigation,
  route,
}: RootScreenProps<'ScheduleChallenge'>): ReactElement {
  const { change } = route.params;
  const runAction = useRunAction();
  const closeScreen = useCloseScreen();
  const isAuthorized = useSelector(selectIsAuthorized);

  useEffect(() => {
    if (!isAuthorized) closeScreen();
  }, [closeScreen, isAuthorized]);

  async function applyChange(): Promise<void> {
    const isSaved = await runAction(changeSchedule(change, { isChallengePassed: true }));
    if (isSaved && navigation.isFocused()) navigation.popToTop();
    else closeScreen();
  }

  return (
    <ChallengeFlow
      title={`${CHANGE_LABELS[change.type]} an active schedule`}
      submitLabel={`${CHANGE_LABELS[change.type]} schedule`}
      cancelLabel="Keep it as it is"
      onPass={applyChange}
      onCancel={navigation.goBack}
    />
  );
}
