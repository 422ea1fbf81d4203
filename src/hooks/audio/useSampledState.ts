import { useState } from 'react';
import { useAnimationFrame } from './useAnimationFrame';

/** Returns `getValue()` and renders again when it changes. Quantize it so that this is rare. */
export function useSampledState<Value extends number | string | boolean>(
  getValue: () => Value,
): Value {
  const [, setRenderCount] = useState(0);
  const renderedValue = getValue();

  useAnimationFrame(() => {
    if (!Object.is(getValue(), renderedValue)) {
      setRenderCount(renderCount => renderCount + 1);
    }
  });

  return renderedValue;
}
