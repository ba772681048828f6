import type { ReactElement } from 'react';

import { ChallengeFlow } from '@/components/challenge/ChallengeFlow';
import { useRunAction } from '@/hooks/useRunAction';
import { resetAllData } from '@/store/actions/storage';

import type { RootScreenProps } from './routes';

export function ResetChallengeScreen({
  navigation,
}: RootScreenProps<'ResetChallenge'>): ReactElement {
  const runAction = useRunAction();

  async function resetData(): Promise<void> {
    // A successful reset replaces the whole navigator with onboarding.
    const isReset = await runAction(resetAllData());
    if (!isReset) navigation.goBack();
  }

  return (
    <ChallengeFlow
      title="Reset all data"
      submitLabel="Erase everything"
      cancelLabel="Keep my data"
      firstType="phrase"
      onPass={resetData}
      onCancel={navigation.goBack}
    />
  );
}
