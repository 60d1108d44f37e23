export { PaymentStatusScreen as default } from '@/features/payments';
