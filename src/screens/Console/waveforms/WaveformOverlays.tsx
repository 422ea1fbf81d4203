import styled from 'styled-components/native';
import { useDeckState } from '../../../hooks/audio/useEngine';
import type { Mark } from '../../../models/Mark';
import type { ColorName } from '../../../theme/themes';
import { ConsoleText } from '../controls/ConsoleText';
import { getDeckColor, type DeckProps } from '../deckStyles';

const MAX_FLAG_WIDTH = 120;

const LoopRegion = styled.View<{ $color: ColorName }>`
  position: absolute;
  height: 100%;
  border-width: 2px;
  border-radius: 2px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
  background-color: ${({ theme, $color }) => `${theme.colors[$color]}33`};
`;

const CuePoint = styled.View`
  position: absolute;
  bottom: -5px;
  width: 10px;
  height: 10px;
  margin-left: -5px;
  background-color: ${({ theme }) => theme.colors.text};
  transform: rotate(45deg);
`;

/** Centred on the mark, so that scaling it leaves the line in place. */
const MarkAnchor = styled.View`
  position: absolute;
  width: ${2 * MAX_FLAG_WIDTH}px;
  height: 100%;
  margin-left: ${-MAX_FLAG_WIDTH}px;
  padding-left: ${MAX_FLAG_WIDTH - 1}px;
  align-items: flex-start;
`;

const MarkFlag = styled.View<{ $color: ColorName }>`
  max-width: ${MAX_FLAG_WIDTH}px;
  padding: 0px 4px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const MarkLine = styled.View<{ $color: ColorName }>`
  flex: 1;
  width: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

interface WaveformOverlaysProps extends DeckProps {
  marks: readonly Mark[];
  pointsPerMs: number;
  /** The inverse of the waveform's stretch, which keeps the text undistorted. */
  labelScaleX: number;
}

/** The loop region, cue point and marks, in track coordinates. */
export function WaveformOverlays({
  deckId,
  marks,
  pointsPerMs,
  labelScaleX,
}: WaveformOverlaysProps) {
  const loop = useDeckState(deckId, state => state.loop);
  const cuePositionMs = useDeckState(deckId, state => state.cuePositionMs);
  const color = getDeckColor(deckId);
  return (
    <>
      {loop && (
        <LoopRegion
          testID="loop-region"
          $color={color}
          style={{
            left: loop.startMs * pointsPerMs,
            width: (loop.endMs - loop.startMs) * pointsPerMs,
          }}
        />
      )}
      <CuePoint style={{ left: cuePositionMs * pointsPerMs }} />
      {marks.map(({ id, name, positionMs }) => (
        <MarkAnchor
          key={id}
          style={{
            left: positionMs * pointsPerMs,
            transform: [{ scaleX: labelScaleX }],
          }}
        >
          <MarkFlag $color={color}>
            <ConsoleText variant="caption" color="onFill">
              {name}
            </ConsoleText>
          </MarkFlag>
          <MarkLine $color={color} />
        </MarkAnchor>
      ))}
    </>
  );
}
