export { SavedBillerScreen as default } from '@/features/bills';
