export { LinkedMethodsScreen as default } from '@/features/methods';
