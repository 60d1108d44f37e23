export { OpenCurrencyScreen as default } from '@/features/wallet';
