import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns a stable ref that holds the `value` of the last committed render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
