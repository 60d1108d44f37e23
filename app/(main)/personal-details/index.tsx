export { PersonalDetailsScreen as default } from '@/features/assistant';
