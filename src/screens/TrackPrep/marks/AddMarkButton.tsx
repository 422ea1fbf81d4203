import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { useToast } from '../../../contexts/OverlayContext';
import { createMark, MAX_MARK_COUNT, type Mark } from '../../../models/Mark';
import { canAddMark } from '../../../reducers/trackDraftReducer';
import { useEditor } from '../EditorContext';
import { MarkDialog } from './MarkDialog';

/** Wraps its label when large text leaves too little room in the row. */
const ShrinkingButton = styled(Button)`
  flex-shrink: 1;
`;

export function AddMarkButton() {
  const { draft, dispatch, scrubber } = useEditor();
  const { marks } = draft.values;
  const { device } = usePlatform();
  const showToast = useToast();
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
      <ShrinkingButton
        variant={canAddMark(marks) ? 'accent' : 'neutral'}
        icon="flag-plus"
        label="Add mark"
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
