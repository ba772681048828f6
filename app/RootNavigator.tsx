import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { useOverlay } from '@/context/OverlayContext';
import { selectSettings } from '@/store/selectors';

import { AppPickerScreen } from './AppPickerScreen';
import { CookedCheckScreen } from './CookedCheckScreen';
import { CookedHistoryScreen } from './CookedHistoryScreen';
import { CookedVerdictScreen } from './CookedVerdictScreen';
import { DailyHistoryScreen } from './DailyHistoryScreen';
import { DiagnosticsScreen } from './DiagnosticsScreen';
import { FocusCompleteScreen } from './FocusCompleteScreen';
import { FocusExitScreen } from './FocusExitScreen';
import { FocusHistoryScreen } from './FocusHistoryScreen';
import { NotificationPromptScreen } from './NotificationPromptScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ResetChallengeScreen } from './ResetChallengeScreen';
import type { RootParamList } from './routes';
import { ScheduleChallengeScreen } from './ScheduleChallengeScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';
import { TabNavigator } from './TabNavigator';
import { TierChangeScreen } from './TierChangeScreen';
import { UnlockScreen } from './UnlockScreen';
import { UpgradeScreen } from './UpgradeScreen';

const Stack = createStackNavigator<RootParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.background,
    card: colors.navigationBackground,
    border: colors.border,
  },
};

export function RootNavigator(): ReactElement {
  const { closeSheet } = useOverlay();
  const { onboarded } = useSelector(selectSettings);
  const isMotionReduced = useReducedMotion();

  const pushOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'fade' : 'slide_from_right',
  };
  // A swipe would bypass a modal screen's buttons, which count cancellations and protect drafts.
  const modalOptions: StackNavigationOptions = {
    gestureEnabled: false,
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
  };

  return (
    <NavigationContainer theme={THEME} onReady={hideSplashScreen} onStateChange={closeSheet}>
      <Stack.Navigator
        screenOptions={pushOptions}
        screenLayout={({ children, navigation }) => (
          <View
            collapsable={false}
            onAccessibilityEscape={() => navigation.canGoBack() && navigation.goBack()}
            style={styles.card}
          >
            {children}
          </View>
        )}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AppPicker" component={AppPickerScreen} />
            <Stack.Screen name="FocusHistory" component={FocusHistoryScreen} />
            <Stack.Screen name="CookedHistory" component={CookedHistoryScreen} />
            <Stack.Screen name="DailyHistory" component={DailyHistoryScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Group screenOptions={modalOptions}>
              <Stack.Screen name="NotificationPrompt" component={NotificationPromptScreen} />
              <Stack.Screen name="Unlock" component={UnlockScreen} />
              <Stack.Screen name="FocusExit" component={FocusExitScreen} />
              <Stack.Screen name="FocusComplete" component={FocusCompleteScreen} />
              <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
              <Stack.Screen name="ScheduleChallenge" component={ScheduleChallengeScreen} />
              <Stack.Screen name="Upgrade" component={UpgradeScreen} />
              <Stack.Screen name="CookedCheck" component={CookedCheckScreen} />
              <Stack.Screen name="CookedVerdict" component={CookedVerdictScreen} />
              <Stack.Screen name="TierChange" component={TierChangeScreen} />
              <Stack.Screen name="ResetChallenge" component={ResetChallengeScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
