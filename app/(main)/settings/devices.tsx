export { DeviceListScreen as default } from '@/features/security';
