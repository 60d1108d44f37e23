export { AddParcelScreen as default } from '@/features/parcels';
