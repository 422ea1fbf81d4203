import { FormDialog } from '../../../components/form/FormDialog';
import { KeyField } from '../../../components/KeyWheel/KeyField';
import { useEditor } from '../EditorContext';

export function KeyDialog({ onClose }: { onClose(): void }) {
  const { draft, dispatch } = useEditor();
  return (
    <FormDialog
      title="Key"
      message="Corrects the label. The sound stays the same."
      initialValues={{ key: draft.values.key }}
      onSubmit={details => dispatch({ type: 'setDetails', details })}
      onClose={onClose}
    >
      <KeyField gapColor="surface" />
    </FormDialog>
  );
}
