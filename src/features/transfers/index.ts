export { ExchangeScreen } from './ExchangeScreen';
export { PersonalQrCodeScreen } from './PersonalQrCodeScreen';
export { SendMoneyScreen } from './SendMoneyScreen';
