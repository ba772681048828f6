import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { requestNotificationPermission } from '@/store/actions/permissions';
import { selectStatus } from '@/store/selectors';
import { reconcileState } from '@/store/writePath';

import { DiagnosticCard } from './DiagnosticCard';

export function NotificationDiagnostic(): ReactElement {
  const { device } = useServices();
  const runAction = useRunAction();
  const { notificationPermission, hasNotificationFailed } = useSelector(selectStatus);

  if (hasNotificationFailed) {
    return (
      <DiagnosticCard
        isHealthy={false}
        title="Reminders couldn’t be set"
        subtitle="Your locks don’t depend on them."
        actions={[{ label: 'Try again', onPress: () => runAction(reconcileState()) }]}
      />
    );
  }
  if (notificationPermission === 'granted') {
    return (
      <DiagnosticCard
        isHealthy
        title="Notifications are on"
        subtitle="Do Not Disturb can still hide them."
      />
    );
  }
  // iOS shows its prompt once; after a refusal only Settings can change the permission.
  const action =
    notificationPermission === 'denied'
      ? { label: 'Turn on in Settings', onPress: () => device.openSettings() }
      : { label: 'Allow notifications', onPress: () => runAction(requestNotificationPermission()) };
  return (
    <DiagnosticCard
      isHealthy={false}
      title="Notifications are off"
      subtitle="You get no warning before a relock, and the lock screen’s button may not reach Thrice."
      actions={[action]}
    />
  );
}
