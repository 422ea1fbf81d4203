import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createArcPath } from '../../../components/controls/arcPath';

export const PLATTER_VIEW_BOX_SIZE = 200;
export const PLATTER_VIEW_BOX = '-100 -100 200 200';

const DISC_RADIUS = 92;
const RUN_OUT_RADIUS = 45;
const DISC_COLOR = '#0d0e10';
const EDGE_COLOR = '#2a2d31';
const GROOVE_RADII = Array.from(
  { length: 22 },
  (_, index) => RUN_OUT_RADIUS + 2 + 2 * index,
);
const TRACK_GAP_RADII = [58, 70, 82];
const HIGHLIGHT_ANGLES_DEG = [-35, 145];
/** Nested translucent sectors add up to a conic gradient, which SVG lacks. */
const HIGHLIGHT_PATHS = Array.from({ length: 22 }, (_, index) => {
  const halfAngleDeg = 2 + index + (index * index) / 26;
  return HIGHLIGHT_ANGLES_DEG.map(
    angleDeg =>
      `${createArcPath(DISC_RADIUS, angleDeg - halfAngleDeg, angleDeg + halfAngleDeg)}L0 0Z`,
  ).join('');
});

/** The grooves and their reflection, which stay still while a record turns. */
export const VinylDisc = memo(function VinylDiscContent({
  size,
}: {
  size: number;
}) {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width={size}
      height={size}
      viewBox={PLATTER_VIEW_BOX}
    >
      <Circle r={DISC_RADIUS} fill={DISC_COLOR} stroke={EDGE_COLOR} />
      <G fill="white" fillOpacity={0.012}>
        {HIGHLIGHT_PATHS.map(path => (
          <Path key={path} d={path} />
        ))}
      </G>
      <G fill="none" stroke="black">
        {GROOVE_RADII.map(radius => (
          <Circle
            key={radius}
            r={radius}
            strokeWidth={0.6}
            strokeOpacity={0.5}
          />
        ))}
        {TRACK_GAP_RADII.map(radius => (
          <Circle
            key={radius}
            r={radius}
            strokeWidth={1.4}
            strokeOpacity={0.6}
          />
        ))}
      </G>
      <Circle r={RUN_OUT_RADIUS} fill="black" fillOpacity={0.7} />
    </Svg>
  );
});
