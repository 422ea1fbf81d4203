import styled from 'styled-components/native';
import type { Track } from '../../models/Track';
import { Row } from '../../theme/layout';
import { Badge } from '../Badge';
import { Text } from '../Text';

type Facts = Pick<Track, 'bpm' | 'key' | 'isVocal'>;

const Frame = styled(Row)`
  flex-wrap: wrap;
  row-gap: 2px;
  column-gap: 5px;
`;

function formatBpm(bpm: number): string {
  return `${Math.round(bpm)} BPM`;
}

function getVocalLabel(isVocal: boolean): string {
  return isVocal ? 'Vocal' : 'Instrumental';
}

/** Returns the texts that `TrackFacts` shows, for an accessibility label. */
export function getFactLabels({ bpm, key, isVocal }: Facts) {
  return [
    bpm === null ? null : formatBpm(bpm),
    key,
    isVocal === null ? null : getVocalLabel(isVocal),
  ];
}

/** Tempo, key and the Vocal or Instrumental badge, as far as they are known. */
export function TrackFacts({ facts }: { facts: Facts }) {
  const [bpmLabel, keyLabel, vocalLabel] = getFactLabels(facts);
  if (!bpmLabel) return null;
  return (
    <Frame>
      <Text variant="caption" color="textSecondary">
        {bpmLabel}
      </Text>
      {keyLabel && <Badge label={keyLabel} />}
      {vocalLabel && (
        <Badge label={vocalLabel} color={facts.isVocal ? 'vocal' : 'text'} />
      )}
    </Frame>
  );
}
