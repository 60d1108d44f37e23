export { FundingReceiptDetails } from './FundingReceiptDetails';
export { CashOutScreen, TopUpScreen } from './FundingScreen';
export { PaymentInstructionsCard } from './PaymentInstructionsCard';
export { createExternalPaymentQuery, type ExternalPayment } from './queries';
