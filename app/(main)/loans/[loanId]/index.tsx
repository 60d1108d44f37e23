export { LoanScreen as default } from '@/features/loans';
