import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { DataProvider } from '@/hooks/DataProvider';
import { BillingContext } from '@/hooks/useBilling';
import { colors, fonts } from '@/theme';

import { BackgroundWork } from './BackgroundWork';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './Navigation';
import type { Runtime } from './runtime';

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  ...Ionicons.font,
};

export function Root({ runtime }: { runtime: Runtime }): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <Provider store={runtime.store}>
          <PersistGate persistor={runtime.persistor}>
            <QueryClientProvider client={runtime.queryClient}>
              <BillingContext value={runtime.billing}>
                <DataProvider services={runtime.data}>
                  <BackgroundWork runtime={runtime} />
                  <ErrorBoundary>
                    {(fontsLoaded || fontError) && <Navigation runtime={runtime} />}
                  </ErrorBoundary>
                </DataProvider>
              </BillingContext>
            </QueryClientProvider>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
