import type { ReactElement } from 'react';

import { ChallengeFlow } from '@/components/challenge/ChallengeFlow';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRunAction } from '@/hooks/useRunAction';
import { resetAllData } from '@/store/actions/storage';

import type { RootScreenProps } from './routes';

export function ResetChallengeScreen({
  navigation,
}: RootScreenProps<'ResetChallenge'>): ReactElement {
  const runAction = useRunAction();
  const closeScreen = useCloseScreen();

  async function resetData(): Promise<void> {
    // A successful reset replaces the whole navigator with onboarding.
    const isReset = await runAction(resetAllData());
    if (!isReset) closeScreen();
  }

  return (
    <ChallengeFlow
      title="Reset all data"
      submitLabel="Erase everything"
      cancelLabel="Keep my data"
      fixedPhrase="I am giving up my Focus Fire, my history and every lock."
      onPass={resetData}
      onCancel={navigation.goBack}
    />
  );
}
