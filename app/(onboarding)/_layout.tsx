export { SignInLayout as default } from '@/features/onboarding';
