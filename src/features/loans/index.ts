export { LoanApplicationScreen } from './LoanApplicationScreen';
export { LoanOverviewScreen } from './LoanOverviewScreen';
export { LoanReceiptDetails } from './LoanReceiptDetails';
export { LoanScreen } from './LoanScreen';
export { RepaymentScreen } from './RepaymentScreen';
