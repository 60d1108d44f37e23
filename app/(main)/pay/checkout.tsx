export { CheckoutScreen as default } from '@/features/pay';
