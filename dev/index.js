import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { nativeServices } from '../src/nativeServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createFakeReporter } from './fakeReporter';

const services = {
  ...nativeServices,
  usageDestination: createFakeReporter(),
  ...(Platform.OS === 'web' && { DateTimePicker: BrowserDateTimePicker }),
};

registerRootComponent(() => <App services={services} />);
