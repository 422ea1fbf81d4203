import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { TrackGroupTabs } from '../../components/tracks/TrackGroupTabs';
import { TrackList } from '../../components/tracks/TrackList';
import { TrackListEmptyState } from '../../components/tracks/TrackListEmptyState';
import { TrackSearchBar } from '../../components/tracks/TrackSearchBar';
import { useDeckLoader } from '../../hooks/library/useDeckLoader';
import { useTrackFilter } from '../../hooks/library/useTrackFilter';
import { useTrack } from '../../hooks/library/useTracks';
import { getOtherDeckId } from '../../models/deck';
import { getTrackGroup, type Track } from '../../models/Track';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_PADDING } from '../../theme/layout';
import { getDeckLoadSections } from './deckLoadSections';
import { DeckLoadSheet } from './DeckLoadSheet';
import { OtherDeckPanel } from './OtherDeckPanel';
import { useSoundingTrack } from './useSoundingTrack';

const SearchFrame = styled.View`
  padding: 12px ${SCREEN_PADDING}px 0px;
`;

export function DeckLoadScreen({ navigation, route }: ScreenProps<'DeckLoad'>) {
  const { deckId } = route.params;
  const otherDeckId = getOtherDeckId(deckId);
  const target = useSoundingTrack(otherDeckId);
  const targetRecord = useTrack(target?.id ?? null);
  const [group, setGroup] = useState(
    targetRecord ? getTrackGroup(targetRecord) : 'catalog',
  );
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
