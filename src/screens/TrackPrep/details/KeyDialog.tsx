import { useField } from 'formik';
import { KeyWheel } from '../../../components/KeyWheel/KeyWheel';
import type { CamelotKey } from '../../../models/camelot';
import { useEditor } from '../EditorContext';
import { FormDialog } from '../FormDialog';

function KeyField() {
  const [{ value }, , { setValue }] = useField<CamelotKey>('key');
  return <KeyWheel value={value} gapColor="surface" onChange={setValue} />;
}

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
      <KeyField />
    </FormDialog>
  );
}
