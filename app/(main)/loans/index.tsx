export { LoanOverviewScreen as default } from '@/features/loans';
