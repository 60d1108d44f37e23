export { MainActionBar } from './ActionBar';
export { BalanceList } from './BalanceList';
export { BalanceScreen } from './BalanceScreen';
export { OpenCurrencyScreen } from './OpenCurrencyScreen';
export { useBalanceMinor, useDefaultSourceCurrency, useWalletQuery } from './queries';
export { TotalBalance } from './TotalBalance';
export { WalletScreen } from './WalletScreen';
