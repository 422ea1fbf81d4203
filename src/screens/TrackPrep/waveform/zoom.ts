import { clamp } from 'react-native-reanimated';

/** About two bars across a phone. */
const DEFAULT_POINTS_PER_MS = 0.08;
export const MIN_POINTS_PER_MS = DEFAULT_POINTS_PER_MS / 16;
export const MAX_POINTS_PER_MS = DEFAULT_POINTS_PER_MS * 8;
/** A pinch stretches the drawn tiles by up to this factor before they are drawn again. */
const MAX_STRETCH = 1.5;

export interface Zoom {
  pointsPerMs: number;
  /** The scale at which the tiles are drawn. It differs from `pointsPerMs` only during a pinch. */
  tilePointsPerMs: number;
}

export const DEFAULT_ZOOM: Zoom = {
  pointsPerMs: DEFAULT_POINTS_PER_MS,
  tilePointsPerMs: DEFAULT_POINTS_PER_MS,
};

export function removeStretch({ pointsPerMs }: Zoom): Zoom {
  return { pointsPerMs, tilePointsPerMs: pointsPerMs };
}

export function scaleZoom(zoom: Zoom, factor: number): Zoom {
  const pointsPerMs = clamp(
    zoom.pointsPerMs * factor,
    MIN_POINTS_PER_MS,
    MAX_POINTS_PER_MS,
  );
  const stretch = pointsPerMs / zoom.tilePointsPerMs;
  const nextZoom = { ...zoom, pointsPerMs };
  return Math.max(stretch, 1 / stretch) > MAX_STRETCH
    ? removeStretch(nextZoom)
    : nextZoom;
}
