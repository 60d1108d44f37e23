export { ParcelListScreen as default } from '@/features/parcels';
