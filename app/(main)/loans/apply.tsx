export { LoanApplicationScreen as default } from '@/features/loans';
