import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { VERDICT_DESCRIPTIONS } from '@/components/cookedCheck/verdicts';
import { VerdictSummary } from '@/components/cookedCheck/VerdictSummary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getSuggestedFocusMin, getVerdict } from '@/domain/cookedCheck';
import { useRunAction } from '@/hooks/useRunAction';
import { startFocusSession } from '@/store/actions/focusSession';
import { selectHasLockedApps, selectIsAuthorized, selectIsFocusRunning } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function CookedVerdictScreen({
  navigation,
  route,
}: RootScreenProps<'CookedVerdict'>): ReactElement {
  const { score } = route.params;
  const runAction = useRunAction();
  const isAuthorized = useSelector(selectIsAuthorized);
  const hasLockedApps = useSelector(selectHasLockedApps);
  const isFocusRunning = useSelector(selectIsFocusRunning);
  const canStartFocus = isAuthorized && hasLockedApps && !isFocusRunning;
  const durationMin = getSuggestedFocusMin(score);

  async function startSession(): Promise<void> {
    const isStarted = await runAction(startFocusSession({ durationMin, difficulty: 'easy' }));
    if (isStarted) navigation.popTo('Tabs', { screen: 'Focus' });
  }

  return (
    <Screen
      header={<ScreenHeader title="Are You Cooked?" onClose={navigation.goBack} />}
      glowColor={VERDICT_DESCRIPTIONS[getVerdict(score)].color}
      footer={
        <>
          {canStartFocus && (
            <Button label={`Focus for ${durationMin} minutes`} onPress={startSession} />
          )}
          <Button
            variant={canStartFocus ? 'plain' : 'primary'}
            label="Done"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <VerdictSummary score={score} />
    </Screen>
  );
}
