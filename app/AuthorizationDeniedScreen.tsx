import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/context/ServicesContext';

interface AuthorizationDeniedScreenProps {
  message: string;
  onRetry: () => Promise<void>;
}

export function AuthorizationDeniedScreen({
  message,
  onRetry,
}: AuthorizationDeniedScreenProps): ReactElement {
  const { device } = useServices();
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button variant="secondary" label="Open Settings" onPress={() => device.openSettings()} />
        </>
      }
    >
      <StateMessage icon="shield-off" title="Thrice needs Screen Time access" message={message} />
    </Screen>
  );
}
