import { SafeAreaProviderCompat } from '@react-navigation/elements';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { colors } from '@/constants/colors';
import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';
import { startStore } from '@/store/startStore';

import { AppContent } from './AppContent';
import { CrashScreen } from './CrashScreen';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  // Outside the error boundary, so a rendering error cannot stop a relock.
  useEffect(() => startStore(store, services), [store, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProviderCompat>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppContent />
            </ErrorBoundary>
          </SafeAreaProviderCompat>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
