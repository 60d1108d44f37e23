export { FreezeScreen as default } from '@/features/security';
