export { ParcelDetailScreen as default } from '@/features/parcels';
