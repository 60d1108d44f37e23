import { ReceiptScreen } from './ReceiptScreen';

export { ReceiptScreen } from './ReceiptScreen';
