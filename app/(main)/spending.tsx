export { SpendingScreen as default } from '@/features/statements';
