export { EditFactScreen as default } from '@/features/assistant';
