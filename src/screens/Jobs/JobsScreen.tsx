import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { JobCard } from '../../components/jobs/JobCard';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { AddTrackButtons } from '../../components/tracks/AddTrackButtons';
import { ConnectionBanner } from '../../components/tracks/ConnectionBanner';
import { useJobs } from '../../hooks/library/useJobs';
import { useJobsQuery } from '../../hooks/library/useLibraryQueries';
import type { ScreenProps } from '../../navigation/routes';
import { Column, SCREEN_PADDING } from '../../theme/layout';

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, padding: SCREEN_PADDING, paddingTop: 0 },
});

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>) {
  const jobs = useJobs();
  const query = useJobsQuery();

  const emptyState = query.isSuccess ? (
    <EmptyState
      icon="progress-clock"
      title="Nothing in progress"
      message="Follow your imports and generated tracks here."
    >
      <AddTrackButtons onOpen={routeName => navigation.navigate(routeName)} />
    </EmptyState>
  ) : (
    <QueryPlaceholder query={query} errorTitle="Couldn’t load your jobs" />
  );

  return (
    <Screen title="Jobs" isScrollable={false}>
      <FlatList
        data={jobs}
        keyExtractor={job => job.id}
        renderItem={({ item }) => <JobCard job={item} />}
        contentContainerStyle={styles.content}
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          <Column>
            <SessionExpiredBanner />
            {jobs.length > 0 && (
              <ConnectionBanner
                query={query}
                consequence="Your jobs will carry on when you reconnect."
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
