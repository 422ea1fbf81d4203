import { useCallback, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStopAuditionOnBlur } from '../../hooks/library/useAudition';
import { useLatestRef } from '../../hooks/useLatestRef';
import type { Track } from '../../models/Track';
import { Row, SCREEN_PADDING } from '../../theme/layout';
import { Text } from '../Text';
import { TrackRow } from './TrackRow';

export interface TrackSection {
  key: string;
  title: string;
  data: readonly Track[];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});

const SectionTitle = styled(Text)`
  flex: 1;
  padding: 16px 0px 8px;
`;

const RowFrame = styled.View<{ $isFirst: boolean; $isLast: boolean }>(
  ({ theme, $isFirst, $isLast }) => {
    const topRadius = $isFirst ? theme.radii.large : 0;
    const bottomRadius = $isLast ? theme.radii.large : 0;
    return {
      borderTopLeftRadius: topRadius,
      borderTopRightRadius: topRadius,
      borderBottomLeftRadius: bottomRadius,
      borderBottomRightRadius: bottomRadius,
      backgroundColor: theme.colors.surface,
    };
  },
);

interface TrackListProps {
  sections: TrackSection[];
  /** The tracks whose download a deck is waiting for. */
  pendingTrackIds: readonly string[];
  /** By track id. */
  notes?: ReadonlyMap<string, string>;
  header?: ReactElement;
  emptyState?: ReactElement;
  renderSectionAction?(section: TrackSection): ReactNode;
  onPressTrack(track: Track): void;
  /** Must keep its identity between renders, or every row renders again. */
  onOpenActions?(track: Track): void;
}

export function TrackList(props: TrackListProps) {
  const { sections, pendingTrackIds, notes, renderSectionAction } = props;
  const onPressTrack = useLatestRef(props.onPressTrack);
  const pressTrack = useCallback(
    (track: Track) => onPressTrack.current(track),
    [onPressTrack],
  );
  useStopAuditionOnBlur();

  return (
    <SectionList<Track, TrackSection>
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={track => track.id}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      renderSectionHeader={({ section }) => (
        <Row>
          <SectionTitle variant="label" role="heading">
            {section.title}
          </SectionTitle>
          {renderSectionAction?.(section)}
        </Row>
      )}
      renderItem={({ item: track, index, section }) => (
        <RowFrame
          $isFirst={index === 0}
          $isLast={index === section.data.length - 1}
        >
          <TrackRow
            track={track}
            note={notes?.get(track.id)}
            isPending={
              pendingTrackIds.includes(track.id) &&
              track.downloadState !== 'complete'
            }
            onPress={pressTrack}
            onOpenActions={props.onOpenActions}
          />
        </RowFrame>
      )}
    />
  );
}
