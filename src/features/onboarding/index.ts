export { CodeEntryScreen } from './CodeEntryScreen';
export { ContactField, normalizeContact } from './ContactField';
export { FingerprintOfferScreen } from './FingerprintOfferScreen';
export { PinEntryScreen } from './PinEntryScreen';
export { MAX_DISPLAY_NAME_LENGTH, ProfileSetupScreen } from './ProfileSetupScreen';
export { RecoveryOfferScreen } from './RecoveryOfferScreen';
export { SignInLayout } from './SignInLayout';
export { SignInPinResetScreen } from './SignInPinResetScreen';
export { SignInScreen } from './SignInScreen';
