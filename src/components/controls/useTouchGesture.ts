import { useEffect, useMemo, useRef } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useLatestRef } from '../../hooks/useLatestRef';

/** Relative to the view under the `GestureDetector`. */
export interface TouchPoint {
  x: number;
  y: number;
}

export interface TouchHandlers {
  onTouchStart?(point: TouchPoint): void;
  onTouchMove?(point: TouchPoint, previousPoint: TouchPoint): void;
  /** Follows every `onTouchStart` exactly once, also when the control unmounts. */
  onTouchEnd?(isCancelled: boolean): void;
}

/**
 * Tracks the newest finger on one control, from touch-down. The handlers run on the JS thread,
 * where the audio engine is.
 *
 * Gesture Handler cancels only handlers that share a pointer, so controls that are not nested
 * work simultaneously. Touch events are used because they arrive per finger and without an
 * activation distance. Android reads `hitSlop` from the gesture and iOS from the view, so pass it to both.
 */
export function useTouchGesture(
  handlers: TouchHandlers,
  hitSlop = 0,
): PanGesture {
  const handlersRef = useLatestRef(handlers);
  const touchRef = useRef<(TouchPoint & { id: number }) | null>(null);

  const { gesture, cancelTouch } = useMemo(() => {
    function findTrackedTouch({ changedTouches }: GestureTouchEvent) {
      return changedTouches.find(({ id }) => id === touchRef.current?.id);
    }

    function endTouch(isCancelled: boolean) {
      if (!touchRef.current) return;
      touchRef.current = null;
      handlersRef.current.onTouchEnd?.(isCancelled);
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .hitSlop(hitSlop)
      .onTouchesDown(({ changedTouches }) => {
        endTouch(true);
        touchRef.current = changedTouches[0];
        handlersRef.current.onTouchStart?.(changedTouches[0]);
      })
      .onTouchesMove(event => {
        const touch = findTrackedTouch(event);
        const previousTouch = touchRef.current;
        if (!touch || !previousTouch) return;
        touchRef.current = touch;
        handlersRef.current.onTouchMove?.(touch, previousTouch);
      })
      .onTouchesUp(event => {
        if (findTrackedTouch(event)) endTouch(false);
      })
      .onTouchesCancelled(() => endTouch(true))
      .onFinalize(() => endTouch(true));
    return { gesture: pan, cancelTouch: () => endTouch(true) };
  }, [handlersRef, hitSlop]);

  useEffect(() => cancelTouch, [cancelTouch]);

  return gesture;
}
