export { formatReceiptText } from './describeReceipt';
export { openReceipt } from './openReceipt';
export { TYPE_ICONS } from './presentation';
export { createTransactionQuery } from './queries';
export { ReceiptView } from './ReceiptView';
export { RecentTransactions } from './RecentTransactions';
export { TransactionListScreen } from './TransactionListScreen';
