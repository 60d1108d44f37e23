export { BillPaymentScreen as default } from '@/features/bills';
