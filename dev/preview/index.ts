import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {previewAdapters} from './adapters';

declare global {
  interface Window {
    /** For the browser console and the acceptance tests. */
    previewAdapters: typeof previewAdapters;
  }
}

window.previewAdapters = previewAdapters;

// adapters.html has no root element: tests prepare the storage there before a launch.
const rootTag = document.getElementById('root');
if (rootTag !== null) {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag,
    initialProps: {adapters: previewAdapters},
  });
}
