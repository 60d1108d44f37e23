export { RecoveryCodeScreen as default } from '@/features/security';
