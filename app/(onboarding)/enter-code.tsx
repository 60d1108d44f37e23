export { CodeEntryScreen as default } from '@/features/onboarding';
