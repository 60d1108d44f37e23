import { MainActionBar } from './ActionBar';
import { BalanceList } from './BalanceList';
import { BalanceScreen } from './BalanceScreen';
import { OpenCurrencyScreen } from './OpenCurrencyScreen';
import { TotalBalance } from './TotalBalance';
import { WalletScreen } from './WalletScreen';
import { useBalanceMinor, useDefaultSourceCurrency, useWalletQuery } from './queries';

export { MainActionBar } from './ActionBar';
export { BalanceList } from './BalanceList';
export { BalanceScreen } from './BalanceScreen';
export { OpenCurrencyScreen } from './OpenCurrencyScreen';
export { useBalanceMinor, useDefaultSourceCurrency, useWalletQuery } from './queries';
export { TotalBalance } from './TotalBalance';
export { WalletScreen } from './WalletScreen';
