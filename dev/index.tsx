import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createBrowserDependencies } from './browser/dependencies';
import { InboxBanner } from './InboxBanner';

// Loaded lazily, so that a browser never evaluates the phone's native modules.
function loadPhoneDependencies() {
  const {
    createPhoneDependencies,
  }: typeof import('./phoneDependencies') = require('./phoneDependencies');
  return createPhoneDependencies();
}

const dependencies = Platform.OS === 'web' ? createBrowserDependencies() : loadPhoneDependencies();

registerApp(dependencies, <InboxBanner serverUrl={dependencies.serverUrl} />);
