export { ScanToPayScreen as default } from '@/features/pay';
