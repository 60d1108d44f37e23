export { TopUpScreen as default } from '@/features/funding';
