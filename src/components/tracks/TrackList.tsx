import { useCallback, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStopAuditionOnBlur } from '../../hooks/library/useAudition';
import { useLatestRef } from '../../hooks/useLatestRef';
import type { Track } from '../../models/Track';
import { Fill, PanelRow, Row, SCREEN_PADDING } from '../../theme/layout';
import { Text } from '../Text';
import { createTrackGrid, type TrackCell } from './trackGrid';
import { TrackRow } from './TrackRow';

export interface TrackSection {
  key: string;
  title: string;
  data: readonly Track[];
}

/** Fills the first screen, by column count. A section's header and footer each count as an item. */
const INITIAL_ITEM_COUNTS = { 1: 16, 2: 24 };

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});

const SectionTitle = styled(Text)`
  flex: 1;
  padding: 16px 0px 8px;
`;

const GridRow = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Cell = styled(PanelRow)`
  flex: 1;
`;

interface TrackListProps {
  sections: TrackSection[];
  columnCount?: 1 | 2;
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
  const {
    sections,
    columnCount = 1,
    pendingTrackIds,
    notes,
    renderSectionAction,
  } = props;
  const onPressTrack = useLatestRef(props.onPressTrack);
  const pressTrack = useCallback(
    (track: Track) => onPressTrack.current(track),
    [onPressTrack],
  );
  useStopAuditionOnBlur();

  const gridSections = sections
    .filter(section => section.data.length > 0)
    .map(section => ({
      key: section.key,
      trackSection: section,
      data: createTrackGrid(section.data, columnCount),
    }));

  function renderCell({ track, isFirstInColumn, isLastInColumn }: TrackCell) {
    return (
      <Cell key={track.id} $isFirst={isFirstInColumn} $isLast={isLastInColumn}>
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
      </Cell>
    );
  }

  return (
    <SectionList
      sections={gridSections}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNTS[columnCount]}
      windowSize={7}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      renderSectionHeader={({ section: { trackSection } }) => (
        <Row>
          <SectionTitle variant="label" role="heading">
            {trackSection.title}
          </SectionTitle>
          {renderSectionAction?.(trackSection)}
        </Row>
      )}
      renderItem={({ item: { cells } }) => (
        <GridRow>
          {cells.map(renderCell)}
          {cells.length < columnCount && <Fill />}
        </GridRow>
      )}
    />
  );
}
