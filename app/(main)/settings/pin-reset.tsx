export { PendingPinResetScreen as default } from '@/features/security';
