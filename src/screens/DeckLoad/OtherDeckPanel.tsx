import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TrackArt } from '../../components/tracks/TrackArt';
import { TrackFacts } from '../../components/tracks/TrackFacts';
import type { DeckId } from '../../models/deck';
import type { PlayableTrack } from '../../models/PlayableTrack';
import {
  getMatchParams,
  type MatchParams,
} from '../../services/library/suggestTracks';
import { Fill, Panel, Row } from '../../theme/layout';

const Frame = styled.View`
  flex-grow: 1;
  justify-content: space-between;
  gap: 8px;
`;

interface OtherDeckPanelProps {
  deckId: DeckId;
  track: PlayableTrack | null;
  onGenerate(params: MatchParams): void;
}

/** The track that the suggestions are matched to. */
export function OtherDeckPanel({
  deckId,
  track,
  onGenerate,
}: OtherDeckPanelProps) {
  if (!track) {
    return (
      <Panel $padding={12} $gap={4}>
        <Text variant="label" color="textSecondary">
          Deck {deckId} is empty
        </Text>
        <Text variant="caption" color="textSecondary">
          Pick any track. For the next one, those that fit its tempo and key
          come first.
        </Text>
      </Panel>
    );
  }
  return (
    <Frame>
      <Panel $padding={12} $gap={10}>
        <Row $gap={10}>
          <TrackArt trackId={track.id} size={48} />
          <Fill>
            <Text variant="label" color={`deck${deckId}`}>
              On deck {deckId}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {track.title}
            </Text>
          </Fill>
        </Row>
        <TrackFacts facts={track} />
      </Panel>
      <Button
        variant="accent"
        icon="creation"
        label="Generate a match"
        onPress={() => onGenerate(getMatchParams(track))}
      />
    </Frame>
  );
}
