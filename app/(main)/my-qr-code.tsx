export { PersonalQrCodeScreen as default } from '@/features/transfers';
