import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type AppDependencies, configureApp } from '@/features/shell';

/** Starts the app with an entry point's dependencies. `overlay` renders above every screen. */
export function registerApp(dependencies: AppDependencies, overlay?: ReactNode): void {
  configureApp(dependencies);
  const routes = require.context('./app');
  registerRootComponent(() => (
    <>
      <ExpoRoot context={routes} />
      {overlay}
    </>
  ));
}
