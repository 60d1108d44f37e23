export { ChatDetailsScreen as default } from '@/features/chat';
