import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface BlockingErrorProps extends StateMessageProps {
  onRetry: () => unknown;
}

/** Replaces the navigator, so it can be the first screen after the splash screen. */
export function BlockingError({ onRetry, ...messageProps }: BlockingErrorProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <StateMessage {...messageProps} />
    </Screen>
  );
}
