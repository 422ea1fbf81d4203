import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { TrackSection } from '../../components/tracks/TrackList';
import { isTrackReady } from '../../models/Track';
import { TOUCH_TARGET_SIZE } from '../../theme/layout';

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${TOUCH_TARGET_SIZE}px;
  padding: 8px 0px 0px 16px;
`;

interface LoadPairButtonProps {
  section: TrackSection;
  /** True while the pair is downloading for the decks. */
  isPending: boolean;
  onPress(): void;
}

export function LoadPairButton({
  section,
  isPending,
  onPress,
}: LoadPairButtonProps) {
  return (
    <Frame
      aria-label={`Load pair: ${section.title}`}
      aria-busy={isPending}
      disabled={!section.data.every(isTrackReady)}
      onPress={onPress}
    >
      {isPending ? <Spinner /> : <Icon name="album" size={17} color="accent" />}
      <Text variant="caption" color="accent">
        Load pair
      </Text>
    </Frame>
  );
}
