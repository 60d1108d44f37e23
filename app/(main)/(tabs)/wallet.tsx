export { WalletTabScreen as default } from '@/features/shell';
