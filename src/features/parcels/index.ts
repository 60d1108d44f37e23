export { HomeAddressScreen } from './HomeAddressScreen';
export { ParcelDetailScreen } from './ParcelDetailScreen';
export { AddParcelScreen, EditParcelScreen } from './ParcelFormScreen';
export { ParcelListScreen } from './ParcelListScreen';
export { ParcelSummary } from './ParcelSummary';
export { describeParcel, selectFeaturedParcel } from './presentation';
export { useParcelsQuery } from './queries';
export { UsAddressScreen } from './UsAddressScreen';
