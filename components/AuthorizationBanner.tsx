import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { requestAuthorization } from '@/store/actions/permissions';
import { selectIsAuthorized } from '@/store/selectors';

import { Banner } from './Banner';

interface AuthorizationBannerProps {
  /** A new grant voids the old tokens, so the user must pick apps again. */
  onGranted: () => void;
}

export function AuthorizationBanner({ onGranted }: AuthorizationBannerProps): ReactElement | null {
  const { device } = useServices();
  const runAction = useRunAction();
  const isAuthorized = useSelector(selectIsAuthorized);

  async function grantAccess(): Promise<void> {
    if (await runAction(requestAuthorization())) onGranted();
  }

  if (isAuthorized) return null;
  return (
    <Banner
      title="Screen Time access is off"
      message="Nothing is locked until you allow it."
      actions={[
        { label: 'Allow access', onPress: grantAccess },
        { label: 'Open Settings', onPress: () => device.openSettings() },
      ]}
    />
  );
}
