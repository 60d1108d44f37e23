export { ForgotPinScreen as default } from '@/features/security';
