export { CheckoutScreen } from './CheckoutScreen';
export { MerchantCodeScreen } from './MerchantCodeScreen';
export { PaymentCodeScanner, ScanToPayScreen } from './ScanToPayScreen';
