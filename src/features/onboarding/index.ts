import { CodeEntryScreen } from './CodeEntryScreen';
import { FingerprintOfferScreen } from './FingerprintOfferScreen';
import { PinEntryScreen } from './PinEntryScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInLayout } from './SignInLayout';
import { SignInScreen } from './SignInScreen';

export { CodeEntryScreen } from './CodeEntryScreen';
export { FingerprintOfferScreen } from './FingerprintOfferScreen';
export { PinEntryScreen } from './PinEntryScreen';
export { ProfileSetupScreen } from './ProfileSetupScreen';
export { SignInLayout } from './SignInLayout';
export { SignInScreen } from './SignInScreen';
