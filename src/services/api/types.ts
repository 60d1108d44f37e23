import type { components } from './schema';

export type Schemas = components['schemas'];

export type CurrencyCode = Schemas['CurrencyCode'];
export type Language = Schemas['Language'];
export type Money = Schemas['Money'];
export type Profile = Schemas['Profile'];
export type Transaction = Schemas['Transaction'];
export type UserSummary = Schemas['UserSummary'];
