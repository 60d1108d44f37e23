export { OpenRequestsScreen as default } from '@/features/moneyRequests';
