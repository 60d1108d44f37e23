export { RepaymentScreen as default } from '@/features/loans';
