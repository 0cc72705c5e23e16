// Must be the first import: uuid needs `crypto.getRandomValues`.
import 'react-native-get-random-values';
import './global.css';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeAdapters} from './src/native/createNativeAdapters';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
