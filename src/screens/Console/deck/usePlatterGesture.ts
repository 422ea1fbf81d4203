import { useRef, useState } from 'react';
import { clamp } from 'react-native-reanimated';
import type { Deck } from '../../../audio/deck/Deck';
import { useTouchGesture } from '../../../components/controls/useTouchGesture';
import { getRotationDeg, isOnRim, MS_PER_DEGREE } from './platterGeometry';

const FULL_NUDGE_DEG = 45;

export type PlatterZone = 'top' | 'rim';

/** The top scratches. The rim bends the tempo in proportion to how far it is turned, until released. */
export function usePlatterGesture(deck: Deck, platterSize: number) {
  const [touchedZone, setTouchedZone] = useState<PlatterZone | null>(null);
  const touchRef = useRef({ isNudge: false, totalRotationDeg: 0 });

  const gesture = useTouchGesture({
    onTouchStart(point) {
      const isNudge = isOnRim(point, platterSize);
      touchRef.current = { isNudge, totalRotationDeg: 0 };
      if (!isNudge) deck.beginScratch();
      setTouchedZone(isNudge ? 'rim' : 'top');
    },
    onTouchMove(point, previousPoint) {
      const touch = touchRef.current;
      const rotationDeg = getRotationDeg(previousPoint, point, platterSize);
      touch.totalRotationDeg += rotationDeg;
      if (touch.isNudge) {
        deck.setNudge(clamp(touch.totalRotationDeg / FULL_NUDGE_DEG, -1, 1));
      } else {
        deck.moveScratch(rotationDeg * MS_PER_DEGREE);
      }
    },
    onTouchEnd() {
      if (touchRef.current.isNudge) deck.setNudge(0);
      else deck.endScratch();
      setTouchedZone(null);
    },
  });

  return { gesture, touchedZone };
}
