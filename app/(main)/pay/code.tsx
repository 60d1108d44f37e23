export { MerchantCodeScreen as default } from '@/features/pay';
