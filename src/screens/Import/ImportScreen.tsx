import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { JobCard } from '../../components/jobs/JobCard';
import { NeedsConnectionBanner } from '../../components/NeedsConnectionBanner';
import { Screen } from '../../components/Screen';
import { SeparationUsage } from '../../components/SeparationUsage';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { Text } from '../../components/Text';
import { ConnectionBanner } from '../../components/tracks/ConnectionBanner';
import { useJobs } from '../../hooks/library/useJobs';
import { useJobsQuery } from '../../hooks/library/useLibraryQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isJobActive, type Job } from '../../models/Job';
import type { ScreenProps } from '../../navigation/routes';
import { Column, Panel } from '../../theme/layout';
import { ImportIntroduction } from './ImportIntroduction';
import { useFileImport } from './useFileImport';

/** Returns the imports that were unfinished when the screen opened, and those started since. */
function useCurrentImports(): Job[] {
  const jobs = useJobs().filter(job => job.type === 'separate');
  const [earlierJobIds] = useState(
    () => new Set(jobs.filter(job => job.status === 'done').map(job => job.id)),
  );
  return jobs.filter(job => !earlierJobIds.has(job.id));
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const jobs = useCurrentImports();
  const jobsQuery = useJobsQuery();
  const isOnline = useIsOnline();
  const { status, chooseFile } = useFileImport();

  return (
    <Screen
      title="Import"
      footer={
        <Button
          variant="primary"
          icon="folder-music-outline"
          label={jobs.length > 0 ? 'Choose another song' : 'Choose a song'}
          isLoading={status === 'copying'}
          disabled={!isOnline}
          onPress={chooseFile}
        />
      }
    >
      <SessionExpiredBanner />
      {isOnline ? (
        <ConnectionBanner
          query={jobsQuery}
          consequence="Imports will carry on when you reconnect."
        />
      ) : (
        <NeedsConnectionBanner />
      )}
      <Panel $padding={12}>
        <SeparationUsage />
      </Panel>
      {jobs.length === 0 ? (
        <ImportIntroduction />
      ) : (
        <Column>
          {jobs.map(job => (
            <JobCard key={job.id} job={job} />
          ))}
        </Column>
      )}
      {jobs.some(isJobActive) && (
        <Text variant="caption" color="textSecondary" align="center">
          Separating takes a few minutes. You can keep mixing, and the song will
          be in My Tracks.
        </Text>
      )}
      {status === 'denied' && (
        <Dialog
          title="No access to your files"
          message="Splitwax reads only the song that you choose. Allow access to files in your phone’s settings, then try again."
          onClose={navigation.goBack}
        >
          <Button variant="primary" label="OK" onPress={navigation.goBack} />
        </Dialog>
      )}
    </Screen>
  );
}
