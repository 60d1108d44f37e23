export { NewFactScreen as default } from '@/features/assistant';
