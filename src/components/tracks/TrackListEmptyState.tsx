import type { ReactNode } from 'react';
import { useTracksQuery } from '../../hooks/library/useLibraryQueries';
import type { TrackFilter } from '../../hooks/library/useTrackFilter';
import { useTracks } from '../../hooks/library/useTracks';
import type { TrackGroup } from '../../models/Track';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryPlaceholder } from '../QueryPlaceholder';

function FirstSyncPlaceholder({ children }: { children: ReactNode }) {
  const query = useTracksQuery();
  if (query.isSuccess) return children;
  return (
    <QueryPlaceholder query={query} errorTitle="Couldn’t load your library" />
  );
}

interface TrackListEmptyStateProps {
  filter: TrackFilter;
  /** The buttons that add a first track. */
  children: ReactNode;
  onChangeGroup(group: TrackGroup): void;
}

/** Says why a list has no rows: a search without results, no own tracks, or no response yet. */
export function TrackListEmptyState({
  filter,
  children,
  onChangeGroup,
}: TrackListEmptyStateProps) {
  const hasRecords = useTracks().length > 0;
  const isCatalog = filter.group === 'catalog';

  if (hasRecords && filter.isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title="No matches"
        message="Try a title, an artist, a tempo like 120-128 or a key like 8A."
      >
        <Button
          label={isCatalog ? 'Search My Tracks' : 'Search the Crate'}
          onPress={() => onChangeGroup(isCatalog ? 'own' : 'catalog')}
        />
      </EmptyState>
    );
  }
  const emptyState = (
    <EmptyState
      icon="album"
      title={isCatalog ? 'The Crate is empty' : 'No tracks yet'}
      message="Split any song into vocal, drums, bass and melody, or describe a new one."
    >
      {children}
    </EmptyState>
  );
  return hasRecords ? (
    emptyState
  ) : (
    <FirstSyncPlaceholder>{emptyState}</FirstSyncPlaceholder>
  );
}
