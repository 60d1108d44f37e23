export { SignInPinResetScreen as default } from '@/features/onboarding';
