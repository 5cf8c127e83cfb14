import { ThemeProvider } from '@shopify/restyle';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, useColorScheme } from 'react-native';
import ErrorBoundary from 'react-native-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { darkTheme, lightTheme } from './src/components/theme';
import { fonts } from './src/components/theme/fonts';
import { Navigator } from './src/Navigator';
import { CrashScreen } from './src/screens/Crash';
import { ServicesContext } from './src/services/ServicesContext';
import { createStores } from './src/stores/createStores';
import { StoresContext } from './src/stores/StoresContext';

preventAutoHideAsync();

function useLifecycle(stores) {
  useEffect(() => {
    stores.handleLaunch();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') stores.handleForeground();
    });
    return () => subscription.remove();
  }, [stores]);
}

export function App({ services }) {
  const [stores] = useState(() => createStores(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const areSettingsLoaded = useStore(stores.settings, ({ status }) => status !== 'loading');
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);
  useLifecycle(stores);

  // The splash screen covers loading, so the first frame has the right screen, unit and edition.
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeProvider theme={theme}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <Navigator />
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </StoresContext>
    </ServicesContext>
  );
}
