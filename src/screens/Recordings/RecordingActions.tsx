import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Recording } from '../../audio/recording/RecordingLibrary';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useConfirm, useToast } from '../../contexts/OverlayContext';
import { useEngine } from '../../hooks/audio/useEngine';
import { Fill, Row } from '../../theme/layout';
import { RenameRecordingDialog } from './RenameRecordingDialog';

export function RecordingActions({ recording }: { recording: Recording }) {
  const { device } = usePlatform();
  const { library } = useEngine().recorder;
  const confirm = useConfirm();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);
  const sharing = useMutation({
    mutationFn: () => device.shareFile(library.getSharedFile(recording)),
    onError: () =>
      showToast('Couldn’t share the recording. Try again.', 'error'),
  });
  const deletion = useMutation({
    mutationFn: () => library.deleteRecording(recording.id),
    onError: () =>
      showToast('Couldn’t delete the recording. Try again.', 'error'),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete “${recording.title}”?`,
      message: 'It is only on this phone, so this cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Row>
      <Fill>
        <Button
          variant="accent"
          icon="share-variant"
          label="Share"
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      </Fill>
      <IconButton
        icon="pencil-outline"
        label={`Rename ${recording.title}`}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${recording.title}`}
        onPress={confirmDeletion}
      />
      {isRenaming && (
        <RenameRecordingDialog
          recording={recording}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Row>
  );
}
