import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { getTempoRate } from '../../../audio/deck/DeckState';
import {
  isStemEnabled,
  type ChannelState,
} from '../../../audio/mixer/ChannelState';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps';
import { ScrollingWaveform } from '../../../components/waveform/ScrollingWaveform';
import { useWaveform } from '../../../components/waveform/useWaveform';
import {
  useChannelState,
  useDeckState,
  useEngine,
} from '../../../hooks/audio/useEngine';
import type { PlayableTrack } from '../../../models/PlayableTrack';
import { STEM_NAMES } from '../../../models/stems';
import { useConsole } from '../ConsoleContext';
import type { DeckProps } from '../deckStyles';
import { WaveformOverlays } from './WaveformOverlays';

/** Both decks scroll at the same speed in real time, so beats that sound together are drawn together. */
const VISIBLE_DURATION_MS = 8000;
const ALIGNMENT_STEP_MS = 10;
/** A drag turns SYNC off, so a resting finger must not count as one. */
const ACTIVATION_DISTANCE = 3;

const PlayheadLine = styled.View`
  position: absolute;
  top: -1px;
  bottom: 0px;
  left: 50%;
  width: 2px;
  margin-left: -1px;
  background-color: ${({ theme }) => theme.colors.error};
`;

function getSilentStems(state: ChannelState) {
  return STEM_NAMES.filter(
    stem => !isStemEnabled(state, stem) || state.stemGains[stem] === 0,
  );
}

interface DeckWaveformProps extends DeckProps {
  track: PlayableTrack;
  width: number;
  height: number;
}

export function DeckWaveform({
  deckId,
  track,
  width,
  height,
}: DeckWaveformProps) {
  const deck = useEngine().decks[deckId];
  const playhead = useConsole().playheads[deckId];
  const waveform = useWaveform(track.id);
  const mutedStems = useChannelState(deckId, useShallow(getSilentStems));
  const tempoRate = useDeckState(deckId, getTempoRate);
  const isSynced = useDeckState(deckId, state => state.isSynced);
  const pointsPerMs = width / VISIBLE_DURATION_MS;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      if (changeX !== 0)
        deck.shiftPosition((-changeX / pointsPerMs) * tempoRate);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getSliderAccessibilityProps({
          label: `Deck ${deckId} beat alignment`,
          fraction: 0.5,
          valueText: isSynced ? 'Synced' : 'Manual',
          onAdjust: direction =>
            deck.shiftPosition(direction * ALIGNMENT_STEP_MS),
        })}
      >
        <ScrollingWaveform
          waveform={waveform}
          grid={track}
          durationMs={track.durationMs}
          playhead={playhead}
          width={width}
          height={height}
          pointsPerMs={pointsPerMs}
          scaleX={1 / tempoRate}
          stemLayout="stacked"
          mutedStems={mutedStems}
        >
          <WaveformOverlays
            deckId={deckId}
            marks={track.marks}
            pointsPerMs={pointsPerMs}
            labelScaleX={tempoRate}
          />
        </ScrollingWaveform>
        <PlayheadLine />
      </View>
    </GestureDetector>
  );
}
