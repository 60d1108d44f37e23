export { EditParcelScreen as default } from '@/features/parcels';
