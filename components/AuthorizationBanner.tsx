import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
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
  const { showToast } = useOverlay();
  const runAction = useRunAction();
  const isAuthorized = useSelector(selectIsAuthorized);

  async function grantAccess(): Promise<void> {
    const isGranted = await runAction(requestAuthorization());
    if (!isGranted) return;
    showToast('iOS cleared your list when access was turned off. Choose your apps again.', 'info');
    onGranted();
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
