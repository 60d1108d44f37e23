import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createBrowserDependencies } from './browser/dependencies';
import { InboxBanner } from './InboxBanner';

// Loaded lazily, so that a browser never evaluates the phone's native modules.
function loadPhoneModule() {
  return require('./phoneDependencies') as typeof import('./phoneDependencies');
}

const dependencies =
  Platform.OS === 'web' ? createBrowserDependencies() : loadPhoneModule().createPhoneDependencies();

registerApp(dependencies, <InboxBanner serverUrl={dependencies.serverUrl} />);
