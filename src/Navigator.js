import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Snackbar } from './components/Snackbar';
import { useTheme } from './components/theme';
import { CalculatorScreen } from './screens/Calculator';
import { DisclaimerScreen } from './screens/Disclaimer';
import { GuidelineSectionsScreen } from './screens/GuidelineSections';
import { HistoryScreen } from './screens/History';
import { NomogramScreen } from './screens/Nomogram';
import { RiskFactorsScreen } from './screens/RiskFactors';
import { SettingsScreen } from './screens/Settings';
import { useSetting, useSnackbar, useStores } from './stores/StoresContext';

const Stack = createNativeStackNavigator();

function SnackbarHost() {
  const { message, hideMessage } = useSnackbar((state) => state);
  return message && <Snackbar message={message} onHide={hideMessage} />;
}

export function Navigator() {
  const { history, snackbar, trackEvent } = useStores();
  const { colors, isDark } = useTheme();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    // From iOS 26 a swipe anywhere goes back, which would take the chart's and History's drags.
    fullScreenGestureEnabled: false,
  };

  // History is read after the first render, so that its size does not delay the Calculator.
  useEffect(() => {
    history.getState().synchronize();
  }, [history]);

  function handleScreenFocus(routeName) {
    // A message stays visible on returning to the Calculator. Elsewhere it would cover controls.
    if (routeName === 'Calculator') return;
    snackbar.getState().hideMessage();
    trackEvent(`screenOpened.${routeName}`);
  }

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenOptions={screenOptions}
        screenListeners={({ route }) => ({ focus: () => handleScreenFocus(route.name) })}
      >
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen
              name="Calculator"
              component={CalculatorScreen}
              options={{ title: 'Bilimark' }}
            />
            <Stack.Screen name="Nomogram" component={NomogramScreen} />
            <Stack.Screen name="RiskFactors" component={RiskFactorsScreen} />
            <Stack.Screen name="GuidelineSections" component={GuidelineSectionsScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
      <SnackbarHost />
    </NavigationContainer>
  );
}
