import { useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import {
  ONBOARDING_PAGE_COUNT,
  ONBOARDING_STEP_COUNT,
  OnboardingPage,
} from '@/components/onboarding/OnboardingPage';
import { Screen } from '@/components/Screen';
import { StepIndicator } from '@/components/StepIndicator';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { requestAuthorization } from '@/store/actions/permissions';
import { selectIsAuthorized } from '@/store/selectors';
import { getErrorMessage, getViolationMessage } from '@/utils/errorMessage';

import { AuthorizationDeniedScreen } from './AuthorizationDeniedScreen';
import { FirstAppPickerScreen } from './FirstAppPickerScreen';

/** One route for every step, so that no back gesture can skip the authorization. */
export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isAuthorized = useSelector(selectIsAuthorized);
  const [pageIndex, setPageIndex] = useState(0);
  const [denialMessage, setDenialMessage] = useState(getViolationMessage({ code: 'unauthorized' }));

  async function requestAccess(): Promise<void> {
    await dispatch(requestAuthorization()).catch((error) =>
      setDenialMessage(getErrorMessage(error)),
    );
    setPageIndex(ONBOARDING_PAGE_COUNT);
  }

  if (pageIndex === ONBOARDING_PAGE_COUNT) {
    return isAuthorized ? (
      <FirstAppPickerScreen />
    ) : (
      <AuthorizationDeniedScreen message={denialMessage} onRetry={requestAccess} />
    );
  }

  const isLastPage = pageIndex === ONBOARDING_PAGE_COUNT - 1;
  return (
    <Screen
      stepIndex={pageIndex}
      header={<StepIndicator stepIndex={pageIndex} stepCount={ONBOARDING_STEP_COUNT} />}
      footer={
        <Button
          label="Continue"
          onPress={isLastPage ? requestAccess : () => setPageIndex(pageIndex + 1)}
        />
      }
    >
      <OnboardingPage pageIndex={pageIndex} />
    </Screen>
  );
}
