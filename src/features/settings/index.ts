export { AccountSettingsScreen } from './AccountSettingsScreen';
export { ChangeContactScreen } from './ChangeContactScreen';
export { CloseAccountScreen } from './CloseAccountScreen';
export { EditNameScreen } from './EditNameScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { startPreferenceSync } from './preferenceSync';
