import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import {
  TrackList,
  type TrackSection,
} from '../../components/tracks/TrackList';
import { useToast } from '../../contexts/OverlayContext';
import { ERROR_MESSAGES } from '../../formatting/errorMessages';
import {
  useDeckLoader,
  type DeckAssignment,
} from '../../hooks/library/useDeckLoader';
import { useTracklessJobs } from '../../hooks/library/useJobs';
import type { TrackFilter } from '../../hooks/library/useTrackFilter';
import { useIsTablet } from '../../hooks/useIsTablet';
import { DECK_IDS } from '../../models/deck';
import { isCatalogTrack, type Track } from '../../models/Track';
import { Column } from '../../theme/layout';
import { CatalogProgress } from './CatalogProgress';
import { getLibrarySections, isPairSection } from './librarySections';
import { LibraryShortcuts } from './LibraryShortcuts';
import { LoadPairButton } from './LoadPairButton';
import { TrackActionsDialog } from './TrackActionsDialog';

interface LibraryListProps {
  filter: TrackFilter;
  emptyState: ReactElement;
}

export function LibraryList({ filter, emptyState }: LibraryListProps) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const showToast = useToast();
  const { loadDecks, pendingTrackIds } = useDeckLoader();
  const tracklessJobs = useTracklessJobs();
  const [selectedTrack, setSelectedTrack] = useState<Track | null>(null);

  async function openInConsole(assignments: DeckAssignment[]) {
    if (await loadDecks(assignments)) navigation.navigate('Console');
  }

  function openTrack(track: Track) {
    if (track.status === 'ready') {
      navigation.navigate(track.locked ? 'Unlock' : 'TrackPrep', {
        trackId: track.id,
      });
    } else if (isCatalogTrack(track) || track.status === 'uploading') {
      showToast(ERROR_MESSAGES.track_not_ready);
    } else {
      navigation.navigate('Jobs');
    }
  }

  function renderLoadPairButton(section: TrackSection) {
    if (!isPairSection(section)) return null;
    const assignments = DECK_IDS.map((deckId, index) => ({
      deckId,
      track: section.data[index],
    }));
    return (
      <LoadPairButton
        section={section}
        isPending={section.data.every(({ id }) => pendingTrackIds.includes(id))}
        onPress={() => openInConsole(assignments)}
      />
    );
  }

  const isCatalog = filter.group === 'catalog';
  const hasJobCards =
    !isCatalog && !filter.isSearching && tracklessJobs.length > 0;
  const header = isCatalog ? (
    <CatalogProgress tracks={filter.tracks} />
  ) : (
    <Column>
      <LibraryShortcuts />
      {tracklessJobs.map(job => (
        <JobCard key={job.id} job={job} />
      ))}
    </Column>
  );
  return (
    <>
      <TrackList
        key={filter.listKey}
        sections={getLibrarySections(filter)}
        columnCount={isTablet ? 2 : 1}
        pendingTrackIds={pendingTrackIds}
        header={filter.isSearching ? undefined : header}
        emptyState={hasJobCards ? undefined : emptyState}
        renderSectionAction={renderLoadPairButton}
        onPressTrack={openTrack}
        onOpenActions={setSelectedTrack}
      />
      {selectedTrack && (
        <TrackActionsDialog
          trackId={selectedTrack.id}
          onLoad={assignment => openInConsole([assignment])}
          onOpen={openTrack}
          onClose={() => setSelectedTrack(null)}
        />
      )}
    </>
  );
}
