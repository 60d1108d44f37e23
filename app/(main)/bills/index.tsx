export { BillsWithDueDatesScreen as default } from '@/features/assistant';
