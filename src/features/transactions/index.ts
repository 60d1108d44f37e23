export { formatReceiptText } from './describeReceipt';
export { openReceipt } from './openReceipt';
export { createTransactionQuery } from './queries';
export { ReceiptView } from './ReceiptView';
export { RecentTransactions } from './RecentTransactions';
export { TransactionListScreen } from './TransactionListScreen';
