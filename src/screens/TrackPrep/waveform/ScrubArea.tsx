import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import { BEATS_PER_BAR, convertMsToBeat } from '../../../models/beatGrid';
import { useEditor } from '../EditorContext';
import { computeFling, stepByBeats } from './timelineGeometry';
import { removeStretch, scaleZoom, type Zoom } from './zoom';

export interface ZoomProps {
  zoom: Zoom;
  setZoom: Dispatch<SetStateAction<Zoom>>;
}

function formatBeat(beatIndex: number): string {
  if (beatIndex < 0) return 'Before bar 1';
  return `Bar ${Math.floor(beatIndex / BEATS_PER_BAR) + 1}, beat ${(beatIndex % BEATS_PER_BAR) + 1}`;
}

/** Lets a screen reader move the playhead beat by beat. */
function PlayheadSlider() {
  const { track, draft, scrubber } = useEditor();
  const beatIndex = useSampledState(() =>
    Math.round(convertMsToBeat(draft.values, scrubber.getPositionMs())),
  );
  return (
    <View
      style={StyleSheet.absoluteFill}
      {...getSliderAccessibilityProps({
        label: 'Playhead',
        fraction: scrubber.getPositionMs() / track.durationMs,
        valueText: formatBeat(beatIndex),
        onAdjust: direction =>
          scrubber.seek(
            stepByBeats(draft.values, scrubber.getPositionMs(), direction),
          ),
      })}
    />
  );
}

/** Covers the lanes. One finger scrolls them and two fingers zoom about the playhead. */
export function ScrubArea({ zoom: { pointsPerMs }, setZoom }: ZoomProps) {
  const { draft, scrubber } = useEditor();

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(() => scrubber.endScrub())
    .onChange(({ changeX }) => scrubber.scrubBy(-changeX / pointsPerMs))
    .onEnd(({ velocityX }, isCompleted) => {
      if (!isCompleted) return scrubber.endScrub();
      scrubber.startFling(
        computeFling(
          draft.values,
          scrubber.getPositionMs(),
          pointsPerMs,
          velocityX,
        ),
      );
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom(zoom => scaleZoom(zoom, scaleChange)),
    )
    .onEnd(() => setZoom(removeStretch));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View style={StyleSheet.absoluteFill}>
        <PlayheadSlider />
      </View>
    </GestureDetector>
  );
}
