export { CrashScreen } from './CrashScreen';
export { MainLayout } from './MainLayout';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { type AppDependencies, configureApp } from './startup';
export { TabLayout } from './TabLayout';
export { WalletTabScreen } from './WalletTabScreen';
