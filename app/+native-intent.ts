export { redirectCardFormReturn as redirectSystemPath } from '@/features/methods';
