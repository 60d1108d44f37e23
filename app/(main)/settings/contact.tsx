export { ChangeContactScreen as default } from '@/features/settings';
