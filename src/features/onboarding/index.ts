export { CodeEntryScreen } from './CodeEntryScreen';
export { FingerprintOfferScreen } from './FingerprintOfferScreen';
export { PinEntryScreen } from './PinEntryScreen';
export { ProfileSetupScreen } from './ProfileSetupScreen';
export { SignInLayout } from './SignInLayout';
export { SignInScreen } from './SignInScreen';
