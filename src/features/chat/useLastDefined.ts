import { useState } from 'react';

/** Keeps the last defined value, so that a sheet's content stays while the sheet slides out. */
export function useLastDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
