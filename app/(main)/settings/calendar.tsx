export { CalendarSettingsScreen as default } from '@/features/assistant';
