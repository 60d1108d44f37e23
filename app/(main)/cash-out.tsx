export { CashOutScreen as default } from '@/features/funding';
