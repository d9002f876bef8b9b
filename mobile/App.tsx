import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@throughline/domain/dates';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { io } from 'socket.io-client';
import type { AppAdapters } from './src/adapters';
import { subscribeToDeviceEvents } from './src/adapters/deviceEvents';
import { createHttpClient } from './src/api/http';
import { ErrorBoundary } from './src/components/Layout/ErrorBoundary';
import { AppContext, useAppSelector } from './src/hooks/useSession';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SyncEngine } from './src/sync/SyncEngine';
import { colors } from './src/theme';
import { paperTheme } from './src/theme/libraryThemes';
import { showToast } from './src/utils/toast';

/** Keeps the splash screen until the fonts and the stored session have loaded. */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });
  const isRestored = useAppSelector((state) => state.session.status !== 'starting');
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady && children;
}

function App(appContext: { engine: SyncEngine; adapters: AppAdapters }): ReactNode {
  const { engine, adapters } = appContext;
  useEffect(() => subscribeToDeviceEvents(engine, adapters.apiUrl), [engine, adapters]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <StoreProvider store={engine.store}>
              <AppContext value={appContext}>
                <StatusBar style="light" />
                <StartupGate>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </StartupGate>
              </AppContext>
            </StoreProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createApp(adapters: AppAdapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const engine = new SyncEngine({
    ...adapters,
    http: createHttpClient(adapters.apiUrl),
    storage: AsyncStorage,
    clock: systemClock,
    createSocket: (options) => io(adapters.apiUrl, options),
    generateId: randomUUID,
    showMessage: (text, tone) => showToast(text, { tone }),
  });
  void engine.restoreSession();
  return () => <App engine={engine} adapters={adapters} />;
}
