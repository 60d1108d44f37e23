export { BillerAccountCard } from './BillerAccountCard';
export { BillPaymentScreen } from './BillPaymentScreen';
export { BillsScreen } from './BillsScreen';
export { useSavedBillersQuery } from './queries';
export { SavedBillerScreen } from './SavedBillerScreen';
