export { RecoveryOfferScreen as default } from '@/features/onboarding';
