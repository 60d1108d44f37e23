export { CheckoutScreen } from './CheckoutScreen';
export { MerchantCodeScreen } from './MerchantCodeScreen';
export { ScanToPayScreen } from './ScanToPayScreen';
