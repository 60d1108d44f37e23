export { PinEntryScreen as default } from '@/features/onboarding';
