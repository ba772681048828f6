import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { AppText } from '@/components/AppText';
import { AuthorizationBanner } from '@/components/AuthorizationBanner';
import { DiagnosticCard } from '@/components/diagnostics/DiagnosticCard';
import { LockDiagnostic } from '@/components/diagnostics/LockDiagnostic';
import { NextChangeCard } from '@/components/diagnostics/NextChangeCard';
import { NotificationDiagnostic } from '@/components/diagnostics/NotificationDiagnostic';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { colors } from '@/constants/colors';
import { selectIsAuthorized } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function DiagnosticsScreen({ navigation }: RootScreenProps<'Diagnostics'>): ReactElement {
  const isAuthorized = useSelector(selectIsAuthorized);

  function openAppPicker(): void {
    navigation.navigate('AppPicker');
  }

  return (
    <Screen header={<ScreenHeader title="Check my locks" onBack={navigation.goBack} />}>
      <AuthorizationBanner onGranted={openAppPicker} />
      {isAuthorized && (
        <>
          <DiagnosticCard
            isHealthy
            title="Screen Time access is on"
            subtitle="Thrice is allowed to lock apps."
          />
          <LockDiagnostic onChooseApps={openAppPicker} />
        </>
      )}
      <NotificationDiagnostic />
      {isAuthorized && <NextChangeCard />}
      <AppText variant="caption" color={colors.labelTertiary}>
        Thrice can see what it asked iOS to lock, but not what happens when you open an app. To be
        sure, open one and look for the lock screen.
      </AppText>
    </Screen>
  );
}
