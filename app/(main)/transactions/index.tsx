export { TransactionListScreen as default } from '@/features/transactions';
