// Hermes has no crypto.getRandomValues, so this comes before any module that makes an id.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { nativeDevice } from './src/device/native/nativeDevice';

/* global process -- Babel inlines the setting, and refuses a release that lacks it. */
const serverUrl = process.env.MEANWHILE_SERVER_URL || 'http://localhost:4000';

function Meanwhile() {
  return <App device={nativeDevice} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(name, () => Meanwhile);
