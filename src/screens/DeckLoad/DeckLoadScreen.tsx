import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { TrackGroupTabs } from '../../components/tracks/TrackGroupTabs';
import { TrackList } from '../../components/tracks/TrackList';
import { TrackListEmptyState } from '../../components/tracks/TrackListEmptyState';
import { TrackSearchBar } from '../../components/tracks/TrackSearchBar';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useDeckLoader } from '../../hooks/library/useDeckLoader';
import { useTrackFilter } from '../../hooks/library/useTrackFilter';
import { useTrack } from '../../hooks/library/useTracks';
import { getOtherDeckId, type DeckId } from '../../models/deck';
import { getTrackGroup, type Track, type TrackGroup } from '../../models/Track';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_PADDING } from '../../theme/layout';
import { getDeckLoadSections } from './deckLoadSections';
import { DeckLoadSheet } from './DeckLoadSheet';
import { OtherDeckPanel } from './OtherDeckPanel';
import { useSoundingTrack } from './useSoundingTrack';

const SearchFrame = styled.View`
  padding: 12px ${SCREEN_PADDING}px 0px;
`;

/** Returns the group of the first track that is loaded on one of `deckIds`. */
function useLoadedGroup(deckIds: DeckId[]): TrackGroup {
  const { decks } = useAccountServices().engine;
  const trackIds = deckIds.flatMap(
    deckId => decks[deckId].store.getState().track?.id ?? [],
  );
  const track = useTrack(trackIds[0] ?? null);
  return track ? getTrackGroup(track) : 'catalog';
}

export function DeckLoadScreen({ navigation, route }: ScreenProps<'DeckLoad'>) {
  const { deckId } = route.params;
  const otherDeckId = getOtherDeckId(deckId);
  const target = useSoundingTrack(otherDeckId);
  const [group, setGroup] = useState(useLoadedGroup([otherDeckId, deckId]));
  const filter = useTrackFilter(group);
  const { loadDecks, pendingTrackIds } = useDeckLoader();
  const { sections, notes } = useMemo(
    () => getDeckLoadSections(filter.tracks, target, otherDeckId),
    [filter.tracks, target, otherDeckId],
  );

  async function loadTrack(track: Track) {
    if (await loadDecks([{ deckId, track }])) navigation.popTo('Console');
  }

  return (
    <DeckLoadSheet
      deckId={deckId}
      onClose={() => navigation.popTo('Console')}
      sidebar={
        <>
          <TrackGroupTabs value={group} onChange={setGroup} />
          <OtherDeckPanel
            deckId={otherDeckId}
            track={target}
            onGenerate={params => navigation.replace('Generate', params)}
          />
        </>
      }
    >
      <SearchFrame>
        <TrackSearchBar filter={filter} />
      </SearchFrame>
      <TrackList
        key={filter.listKey}
        sections={sections}
        notes={notes}
        pendingTrackIds={pendingTrackIds}
        onPressTrack={loadTrack}
        emptyState={
          <TrackListEmptyState filter={filter} onChangeGroup={setGroup}>
            <Button
              label="Add tracks in the Library"
              onPress={() => navigation.popTo('Library', { tab: 'own' })}
            />
          </TrackListEmptyState>
        }
      />
    </DeckLoadSheet>
  );
}
