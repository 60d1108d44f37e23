export { UsAddressScreen as default } from '@/features/parcels';
