import { useEffect, useState } from 'react';

/** Returns the last `value` that stayed unchanged for `delayMs`, or the first one. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return delayedValue;
}
