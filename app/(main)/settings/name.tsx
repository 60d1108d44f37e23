export { EditNameScreen as default } from '@/features/settings';
