export { ReceiptScreen as default } from '@/features/receipts';
