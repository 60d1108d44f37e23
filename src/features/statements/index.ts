export { SpendingScreen } from './SpendingScreen';
export { StatementScreen } from './StatementScreen';
