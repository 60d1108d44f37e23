import type { Adapters } from './Adapters';

export type { Adapters };

let providedAdapters: Adapters | undefined;

export function provideAdapters(adapters: Adapters): void {
  providedAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!providedAdapters) throw new Error('provideAdapters must be called by the entry point');
  return providedAdapters;
}
