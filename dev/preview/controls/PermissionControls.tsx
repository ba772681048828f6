import type { ReactElement } from 'react';

import type { AuthorizationStatus } from '@/domain/records';
import type { NotificationPermission } from '@/services/notifications';
import type { ScreenTimeErrorCode } from '@/services/screenTime';

import { Chip } from './Chip';
import { ControlGroup } from './ControlGroup';
import type { ControlsProps } from './controlsProps';
import type { PermissionAnswer } from '../../notifications.fake';

const AUTHORIZATION_ANSWERS: { label: string; errorCode: ScreenTimeErrorCode | null }[] = [
  { label: 'Grant', errorCode: null },
  { label: 'Refuse', errorCode: 'refused' },
  { label: 'No passcode', errorCode: 'noPasscode' },
  { label: 'No iCloud', errorCode: 'noAccount' },
  { label: 'No network', errorCode: 'offline' },
  { label: 'Restricted', errorCode: 'restricted' },
];

const NOTIFICATION_ANSWERS: { label: string; answer: PermissionAnswer }[] = [
  { label: 'Allow', answer: 'granted' },
  { label: 'Deny', answer: 'denied' },
];

const STATUS_LABELS: Record<AuthorizationStatus | NotificationPermission, string> = {
  approved: 'Granted',
  granted: 'Allowed',
  denied: 'Denied',
  notDetermined: 'Not asked yet',
  undetermined: 'Not asked yet',
};

/** Sets the answers to the two system prompts. */
export function PermissionControls({ controller, state }: ControlsProps): ReactElement {
  const { screenTime, notifications } = controller.services;

  return (
    <>
      <ControlGroup title="Screen Time answer" status={STATUS_LABELS[state.authorizationStatus]}>
        {AUTHORIZATION_ANSWERS.map(({ label, errorCode }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isChecked={state.authorizationError === errorCode}
            onPress={() => screenTime.setAuthorizationError(errorCode)}
          />
        ))}
        <Chip
          label="Revoke access"
          isDisabled={state.authorizationStatus !== 'approved'}
          onPress={() => controller.revokeAuthorization()}
        />
      </ControlGroup>
      <ControlGroup
        title="Notification answer"
        status={STATUS_LABELS[state.notificationPermission]}
      >
        {NOTIFICATION_ANSWERS.map(({ label, answer }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isChecked={state.notificationAnswer === answer}
            onPress={() => notifications.setPermissionAnswer(answer)}
          />
        ))}
      </ControlGroup>
    </>
  );
}
