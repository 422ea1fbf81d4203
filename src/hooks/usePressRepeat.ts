import { useEffect, useState } from 'react';
import { useLatestRef } from './useLatestRef';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

/** Returns the props of a button that calls `onStep` once for a tap, and repeatedly while it is held. */
export function usePressRepeat(onStep: () => void) {
  const onStepRef = useLatestRef(onStep);
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => onStepRef.current(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, onStepRef]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: onStep,
    onLongPress() {
      onStep();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
