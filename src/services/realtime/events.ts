import type { Schemas } from '@/services/api';

type Intersection<Union> = (Union extends unknown ? (member: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

/** Merges the contract's schemas named `<Domain><Suffix>`, which map event names to types. */
type EventMap<Suffix extends string> = Required<
  Intersection<Schemas[Extract<keyof Schemas, `${string}${Suffix}`>]>
>;

export type ServerEvents = EventMap<'ServerEvents'>;
export type ClientEvents = EventMap<'ClientEvents'>;
export type EventResult<Name> = Name extends keyof EventMap<'EventResults'>
  ? EventMap<'EventResults'>[Name]
  : unknown;
