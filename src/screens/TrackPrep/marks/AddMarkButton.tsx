import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { useToast } from '../../../contexts/OverlayContext';
import { createMark, MAX_MARK_COUNT, type Mark } from '../../../models/Mark';
import { canAddMark } from '../../../reducers/trackDraftReducer';
import { useEditor } from '../EditorContext';
import { MarkDialog } from './MarkDialog';

/** The window width that the transport bar needs for the full label at the default text size. */
const FULL_LABEL_MIN_WIDTH = 360;

export function AddMarkButton() {
  const { draft, dispatch, scrubber } = useEditor();
  const { marks } = draft.values;
  const { device } = usePlatform();
  const showToast = useToast();
  const { width, fontScale } = useWindowDimensions();
  const hasSpaceForLabel = width / fontScale >= FULL_LABEL_MIN_WIDTH;
  const [newMark, setNewMark] = useState<Mark | null>(null);

  function openDialog() {
    if (!canAddMark(marks)) {
      showToast(
        `A track holds ${MAX_MARK_COUNT} marks. Delete one to add another.`,
      );
      return;
    }
    device.playHaptic('impact');
    setNewMark(createMark(marks, nanoid(), scrubber.getPositionMs()));
  }

  return (
    <>
      <Button
        variant={canAddMark(marks) ? 'accent' : 'neutral'}
        icon="flag-plus"
        aria-label="Add mark"
        label={hasSpaceForLabel ? 'Add mark' : 'Mark'}
        onPress={openDialog}
      />
      {newMark && (
        <MarkDialog
          title="New mark"
          mark={newMark}
          onSubmit={fields =>
            dispatch({ type: 'addMark', mark: { ...newMark, ...fields } })
          }
          onClose={() => setNewMark(null)}
        />
      )}
    </>
  );
}
