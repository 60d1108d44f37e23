export { CallCreditScreen as default } from '@/features/calls';
