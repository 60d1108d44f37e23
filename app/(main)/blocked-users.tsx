export { BlockedUsersScreen as default } from '@/features/chat';
