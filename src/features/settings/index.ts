export { AccountSettingsScreen } from './AccountSettingsScreen';
export { ChangeContactScreen } from './ChangeContactScreen';
export { EditNameScreen } from './EditNameScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { startPreferenceSync } from './preferenceSync';
