export { RequestMoneyScreen as default } from '@/features/moneyRequests';
