export { ExchangeScreen as default } from '@/features/transfers';
