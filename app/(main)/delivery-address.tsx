export { HomeAddressScreen as default } from '@/features/parcels';
