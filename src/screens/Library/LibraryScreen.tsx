import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { AddTrackButtons } from '../../components/tracks/AddTrackButtons';
import { ConnectionBanner } from '../../components/tracks/ConnectionBanner';
import { TrackGroupTabs } from '../../components/tracks/TrackGroupTabs';
import { TrackListEmptyState } from '../../components/tracks/TrackListEmptyState';
import { TrackSearchBar } from '../../components/tracks/TrackSearchBar';
import { useImportGuard } from '../../hooks/library/useImportGuard';
import { useJobPolling } from '../../hooks/library/useJobPolling';
import { useTracksQuery } from '../../hooks/library/useLibraryQueries';
import { useTrackFilter } from '../../hooks/library/useTrackFilter';
import type { TrackGroup } from '../../models/Track';
import type { ScreenProps } from '../../navigation/routes';
import { Column, SCREEN_PADDING } from '../../theme/layout';
import { ConsoleBar } from './ConsoleBar';
import { LibraryList } from './LibraryList';

const Controls = styled(Column)`
  gap: 12px;
  padding: 0px ${SCREEN_PADDING}px 4px;
`;

/** The root of the signed-in stack. It stays mounted, so its queries serve the other screens too. */
export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>) {
  const filter = useTrackFilter(route.params?.tab ?? 'catalog');
  const tracksQuery = useTracksQuery();
  const checkImportAllowed = useImportGuard();
  useJobPolling();

  const hasRows = filter.tracks.length > 0;
  const setGroup = (tab: TrackGroup) => navigation.setParams({ tab });
  function openTrackSource(routeName: 'Import' | 'Generate') {
    // The user returns to the tab that holds the new track.
    setGroup('own');
    navigation.navigate(routeName);
  }

  return (
    <Screen
      title="Library"
      isRoot
      isWide
      isScrollable={false}
      footer={<ConsoleBar onPress={() => navigation.navigate('Console')} />}
      actions={
        <>
          <IconButton
            icon="tray-arrow-down"
            label="Import"
            onPress={() => checkImportAllowed() && openTrackSource('Import')}
          />
          <IconButton
            icon="creation"
            label="Generate"
            onPress={() => openTrackSource('Generate')}
          />
          <IconButton
            icon="account-circle-outline"
            label="Account"
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
    >
      <Controls>
        <TrackGroupTabs value={filter.group} onChange={setGroup} />
        {(hasRows || filter.query !== '') && <TrackSearchBar filter={filter} />}
        <SessionExpiredBanner />
        {hasRows && (
          <ConnectionBanner
            query={tracksQuery}
            consequence="Your downloads still play."
          />
        )}
      </Controls>
      <LibraryList
        filter={filter}
        emptyState={
          <TrackListEmptyState filter={filter} onChangeGroup={setGroup}>
            <AddTrackButtons onOpen={openTrackSource} />
          </TrackListEmptyState>
        }
      />
    </Screen>
  );
}
