export { FingerprintOfferScreen as default } from '@/features/onboarding';
