import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import {
  ONBOARDING_PAGE_COUNT,
  ONBOARDING_STEP_COUNT,
} from '@/components/onboarding/OnboardingPage';
import { Screen } from '@/components/Screen';
import { SelectionIntro } from '@/components/selection/SelectionIntro';
import { useSelectionEditor } from '@/components/selection/useSelectionEditor';
import { StepIndicator } from '@/components/StepIndicator';
import { useRunAction } from '@/hooks/useRunAction';
import { skipAppSelection } from '@/store/actions/settings';

export function FirstAppPickerScreen(): ReactElement {
  const runAction = useRunAction();
  const { pickApps, errorMessage } = useSelectionEditor();
  return (
    <Screen
      header={<StepIndicator stepIndex={ONBOARDING_PAGE_COUNT} stepCount={ONBOARDING_STEP_COUNT} />}
      footer={
        <>
          <ErrorText message={errorMessage} align="center" />
          <Button label="Choose apps" onPress={pickApps} />
          <Button variant="plain" label="Not now" onPress={() => runAction(skipAppSelection())} />
        </>
      }
    >
      <SelectionIntro />
    </Screen>
  );
}
