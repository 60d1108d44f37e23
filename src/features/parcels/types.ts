import type { Schemas } from '@/services/api';

export type HomeAddress = Schemas['HomeAddress'];
export type Parcel = Schemas['Parcel'];
export type ParcelStatus = Schemas['ParcelStatus'];
export type ParcelTariff = Schemas['ParcelTariff'];
export type ShippingAddress = Schemas['ShippingAddress'];
