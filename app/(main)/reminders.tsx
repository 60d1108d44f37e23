export { ReminderListScreen as default } from '@/features/assistant';
