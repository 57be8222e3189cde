import { useState } from 'react';

/** Keeps the first defined `value`. A form starts from it, and stays open if sync changes or deletes the record. */
export function useFirstValue<Value>(value: Value | null | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value ?? undefined);
  if (firstValue === undefined && value !== undefined && value !== null) setFirstValue(value);
  return firstValue ?? value ?? undefined;
}
