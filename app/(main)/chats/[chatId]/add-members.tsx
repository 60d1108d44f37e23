export { AddMembersScreen as default } from '@/features/chat';
