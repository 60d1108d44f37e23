export { ExternalWalletScreen as default } from '@/features/methods';
