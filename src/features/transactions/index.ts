import { ReceiptView } from './ReceiptView';
import { RecentTransactions } from './RecentTransactions';
import { TransactionListScreen } from './TransactionListScreen';
import { formatReceiptText } from './describeReceipt';
import { openReceipt } from './openReceipt';
import { createTransactionQuery } from './queries';

export { formatReceiptText } from './describeReceipt';
export { openReceipt } from './openReceipt';
export { createTransactionQuery } from './queries';
export { ReceiptView } from './ReceiptView';
export { RecentTransactions } from './RecentTransactions';
export { TransactionListScreen } from './TransactionListScreen';
