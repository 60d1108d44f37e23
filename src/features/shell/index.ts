import { CrashScreen } from './CrashScreen';
import { MainLayout } from './MainLayout';
import { NotFoundScreen } from './NotFoundScreen';
import { RootLayout } from './RootLayout';
import { TabLayout } from './TabLayout';
import { configureApp } from './startup';

export { CrashScreen } from './CrashScreen';
export { MainLayout } from './MainLayout';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { type AppDependencies, configureApp } from './startup';
export { TabLayout } from './TabLayout';
