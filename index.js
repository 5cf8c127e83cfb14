import { registerRootComponent } from 'expo';
import { App } from './App';
import { nativeServices } from './src/nativeServices';

registerRootComponent(() => <App services={nativeServices} />);
