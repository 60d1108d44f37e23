import { AccountSettingsScreen } from './AccountSettingsScreen';

export { AccountSettingsScreen } from './AccountSettingsScreen';
