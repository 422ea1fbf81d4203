import { useMemo, useReducer } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { usePlatform } from '../../contexts/AppServicesContext';
import { useToast } from '../../contexts/OverlayContext';
import { SAVE_FAILURE_MESSAGE } from '../../formatting/errorMessages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { isTrackLoadable, type ReadyTrack } from '../../models/Track';
import {
  createTrackDraft,
  getChangedValues,
  trackDraftReducer,
} from '../../reducers/trackDraftReducer';
import { TOUCH_TARGET_SIZE } from '../../theme/layout';
import { DownloadProgress } from './DownloadProgress';
import { EditorContext } from './EditorContext';
import { EditorSections } from './EditorSections';
import { usePrepPlayback } from './usePrepPlayback';

const SaveButton = styled(Button)`
  min-height: ${TOUCH_TARGET_SIZE}px;
  margin-left: 8px;
  padding: 0px 16px;
`;

interface DraftEditorProps {
  track: ReadyTrack;
  onSaved(): void;
}

/** Owns the draft, which therefore survives a new download of damaged files. */
export function DraftEditor({ track, onSaved }: DraftEditorProps) {
  const { library } = useAccountServices();
  const { device, crashReporter } = usePlatform();
  const showToast = useToast();
  const [draft, dispatch] = useReducer(
    trackDraftReducer,
    track,
    createTrackDraft,
  );
  const scrubber = usePrepPlayback(track, draft.values);
  const editor = useMemo(
    () => ({ track, draft, dispatch, scrubber }),
    [track, draft, scrubber],
  );
  const changedValues = getChangedValues(draft);
  const hasChanges = Object.keys(changedValues).length > 0;
  const disableGuard = useDiscardGuard(hasChanges, {
    title: 'Discard your changes?',
    message: 'Your edits to this track have not been saved.',
  });

  function saveDraft() {
    try {
      if (hasChanges) library.editor.saveEdits(track.id, changedValues);
    } catch (error) {
      crashReporter.reportError(error, 'saveEdits');
      showToast(SAVE_FAILURE_MESSAGE, 'error');
      return;
    }
    device.playHaptic('success');
    disableGuard();
    onSaved();
  }

  const isLoadable = isTrackLoadable(track);
  return (
    <Screen
      title={draft.values.title}
      isWide
      isScrollable={!isLoadable}
      actions={
        (isLoadable || hasChanges) && (
          <SaveButton variant="primary" label="Save" onPress={saveDraft} />
        )
      }
    >
      <EditorContext value={editor}>
        {isLoadable ? <EditorSections /> : <DownloadProgress />}
      </EditorContext>
    </Screen>
  );
}
