import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import styled from 'styled-components/native';
import type { Recording } from '../../audio/recording/RecordingLibrary';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useConfirm, useToast } from '../../contexts/OverlayContext';
import { useEngine } from '../../hooks/audio/useEngine';
import { Row, TOUCH_TARGET_SIZE } from '../../theme/layout';
import { RenameRecordingDialog } from './RenameRecordingDialog';

const ShareButton = styled(Button)`
  flex: 1;
  min-height: ${TOUCH_TARGET_SIZE}px;
`;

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
      message: 'It is only on this phone, so this can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Row>
      <ShareButton
        variant="accent"
        icon="share-variant"
        label="Share"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />

      <IconButton
        variant="neutral"
        icon="pencil-outline"
        label={`Rename ${recording.title}`}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        variant="neutral"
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
