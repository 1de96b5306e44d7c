import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/Device/createNativeDevice';

const device = createNativeDevice();
const NativeApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => NativeApp);
