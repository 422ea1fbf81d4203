import { getTempoRate } from '../../../audio/deck/DeckState';
import { Blink } from '../../../components/Blink';
import { useWaveform } from '../../../components/waveform/useWaveform';
import { WaveformOverview } from '../../../components/waveform/WaveformOverview';
import { formatDuration } from '../../../formatting/values';
import { useDeckState, useEngine } from '../../../hooks/audio/useEngine';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import type { PlayableTrack } from '../../../models/PlayableTrack';
import { Fill, Row } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { getDeckColor, type DeckProps } from '../deckStyles';

const END_WARNING_SEC = 30;
const TITLE_ROW_HEIGHT = 20;

export function TrackSummary({
  deckId,
  track,
}: DeckProps & { track: PlayableTrack }) {
  const deck = useEngine().decks[deckId];
  const { headerHeight } = useConsole().layout;
  const waveform = useWaveform(track.id);
  const tempoRate = useDeckState(deckId, getTempoRate);
  const isApproachingEnd = useDeckState(
    deckId,
    state => state.isPlaying && state.loop === null,
  );
  const remainingSec = useSampledState(() =>
    Math.round((track.durationMs - deck.getPositionMs()) / tempoRate / 1000),
  );
  const isEnding = isApproachingEnd && remainingSec <= END_WARNING_SEC;
  const remainingTime = formatDuration(remainingSec * 1000);

  const timeText = (
    <ConsoleText
      variant="value"
      color={isEnding ? 'error' : 'textSecondary'}
      role="timer"
      aria-label={`Deck ${deckId} ${isEnding ? 'ends in' : 'time left'} ${remainingTime}`}
    >
      −{remainingTime}
    </ConsoleText>
  );

  return (
    <>
      <Row $gap={4}>
        <Fill>
          <ConsoleText variant="title">{track.title}</ConsoleText>
        </Fill>
        {isEnding ? <Blink periodMs={1000}>{timeText}</Blink> : timeText}
      </Row>
      <WaveformOverview
        label={`Deck ${deckId} position`}
        peaks={waveform}
        durationMs={track.durationMs}
        marks={track.marks}
        height={headerHeight - TITLE_ROW_HEIGHT}
        color={isEnding ? 'error' : getDeckColor(deckId)}
        getPositionMs={() => deck.getPositionMs()}
        onSeek={positionMs => deck.seek(positionMs)}
      />
    </>
  );
}
