import { ExchangeScreen } from './ExchangeScreen';
import { PersonalQrCodeScreen } from './PersonalQrCodeScreen';
import { SendMoneyScreen } from './SendMoneyScreen';

export { ExchangeScreen } from './ExchangeScreen';
export { PersonalQrCodeScreen } from './PersonalQrCodeScreen';
export { SendMoneyScreen } from './SendMoneyScreen';
