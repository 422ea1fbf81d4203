import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NeedsConnectionBanner } from '../../components/NeedsConnectionBanner';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useEditor } from './EditorContext';

export function DamagedDownload() {
  const { track } = useEditor();
  const { downloads } = useAccountServices().library;
  const isOnline = useIsOnline();
  const replacement = useMutation({
    mutationFn: () => downloads.removeDownload(track.id),
    onSettled: () => downloads.requestDownload(track.id),
  });

  return (
    <EmptyState
      icon="file-alert-outline"
      iconColor="error"
      title="This download is damaged"
      message="Part of the track can’t be read on this phone. Your grid and marks are safe."
    >
      <NeedsConnectionBanner />
      <Button
        variant="primary"
        icon="refresh"
        label="Download again"
        disabled={!isOnline}
        onPress={() => replacement.mutate()}
      />
    </EmptyState>
  );
}
