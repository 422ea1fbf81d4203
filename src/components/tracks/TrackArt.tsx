import { Image, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useArtUri } from '../../hooks/library/useArtUri';
import { useTrack } from '../../hooks/library/useTracks';
import { THEMES } from '../../theme/themes';

const GROOVE_RADII = [21, 27, 33];
const { surface: RECORD_COLOR, border: GROOVE_COLOR } = THEMES.dark.colors;

const Frame = styled.View<{ $size: number; $radius: number; $color: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ $color }) => $color};
  overflow: hidden;
`;

function PlaceholderRecord({ labelColor }: { labelColor: string }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={39} fill={RECORD_COLOR} />
      {GROOVE_RADII.map(radius => (
        <Circle
          key={radius}
          cx={50}
          cy={50}
          r={radius}
          fill="none"
          stroke={GROOVE_COLOR}
        />
      ))}
      <Circle cx={50} cy={50} r={14} fill={labelColor} />
      <Circle cx={50} cy={50} r={2.5} fill={RECORD_COLOR} />
    </Svg>
  );
}

interface TrackArtProps {
  trackId: string;
  size: number;
  borderRadius?: number;
}

/** The cover art, or a record in the track's label colour when there is none. */
export function TrackArt({ trackId, size, borderRadius }: TrackArtProps) {
  const { colors, radii } = useTheme();
  const labelColor = useTrack(trackId)?.labelColor ?? colors.border;
  const uri = useArtUri(trackId);
  return (
    <Frame
      aria-hidden
      $size={size}
      $radius={borderRadius ?? radii.medium}
      $color={uri ? colors.surfaceElevated : labelColor}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <PlaceholderRecord labelColor={labelColor} />
      )}
    </Frame>
  );
}
