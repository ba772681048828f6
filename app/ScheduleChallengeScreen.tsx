import type { ReactElement } from 'react';

import { ChallengeFlow } from '@/components/challenge/ChallengeFlow';
import { useRunAction } from '@/hooks/useRunAction';
import { changeSchedule } from '@/store/actions/schedule';

import type { RootScreenProps } from './routes';

const CHANGE_LABELS = { save: 'Change', setEnabled: 'Turn off', delete: 'Delete' };

export function ScheduleChallengeScreen({
  navigation,
  route,
}: RootScreenProps<'ScheduleChallenge'>): ReactElement {
  const { change } = route.params;
  const runAction = useRunAction();

  async function applyChange(): Promise<void> {
    const isSaved = await runAction(changeSchedule(change, { isChallengePassed: true }));
    if (isSaved) navigation.popToTop();
    else navigation.goBack();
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
