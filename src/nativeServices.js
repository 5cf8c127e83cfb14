import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { Linking } from 'react-native';
import appConfig from '../app.json';
import { NativeDateTimePicker } from './components/Form/NativeDateTimePicker';
import { createHttpDestination } from './services/createHttpDestination';

const reportingUrl = process.env.EXPO_PUBLIC_REPORTING_URL;

async function isConnected() {
  // isInternetReachable is false on Android behind a proxy that blocks the system's own check.
  return (await getNetworkStateAsync()).isConnected === true;
}

/** Everything that the app needs from the phone. dev/ and the tests replace parts of it. */
export const nativeServices = {
  appVersion: appConfig.expo.version,
  storage: AsyncStorage,
  usageDestination: reportingUrl ? createHttpDestination(reportingUrl) : null,
  DateTimePicker: NativeDateTimePicker,
  isConnected,
  openUrl: (url) => Linking.openURL(url),
  copyText: setStringAsync,
  createId: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  getNow: () => Date.now(),
};
