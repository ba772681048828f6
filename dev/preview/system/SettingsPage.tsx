import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import type { PreviewController } from '../previewController';
import type { PreviewState } from '../previewState';
import { SettingsRow } from './SettingsRow';
import { systemColors } from './systemColors';
import { SystemPage } from './SystemPage';
import { ThriceIcon } from './ThriceIcon';

interface SettingsPageProps {
  controller: PreviewController;
  state: PreviewState;
}

/** Simulates the app's page in the system Settings. */
export function SettingsPage({ controller, state }: SettingsPageProps): ReactElement {
  const { screenTime, notifications } = controller.services;
  const [isScreenTimeOn, setIsScreenTimeOn] = useState(state.authorizationStatus === 'approved');

  // As on the iPhone, the status stays `denied` until the app requests authorization again.
  function setScreenTimeAccess(isAllowed: boolean): void {
    setIsScreenTimeOn(isAllowed);
    if (isAllowed) screenTime.setAuthorizationError(null);
    else screenTime.revokeAuthorization();
  }

  return (
    <SystemPage title="Settings" onClose={() => controller.openThrice()}>
      <View style={styles.header}>
        <ThriceIcon size={72} />
        <Text style={styles.title}>Allow Thrice to access</Text>
      </View>
      <View style={styles.card}>
        <SettingsRow
          label="Screen Time"
          glyph="clock"
          iconColor={systemColors.screenTime}
          isOn={isScreenTimeOn}
          onChange={setScreenTimeAccess}
        />
        <SettingsRow
          label="Notifications"
          glyph="bell"
          iconColor={systemColors.notifications}
          isOn={state.notificationPermission === 'granted'}
          onChange={(isAllowed) => notifications.setPermission(isAllowed ? 'granted' : 'denied')}
        />
      </View>
    </SystemPage>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.medium },
  title: { ...typography.sheetTitle, color: colors.label },
  card: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: systemColors.separator,
  },
});
