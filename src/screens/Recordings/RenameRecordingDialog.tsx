import { z } from 'zod';
import {
  MAX_RECORDING_TITLE_LENGTH,
  type Recording,
} from '../../audio/recording/RecordingLibrary';
import { DialogTextField, FormDialog } from '../../components/form/FormDialog';
import { validateWithSchema } from '../../components/form/validateWithSchema';
import { useEngine } from '../../hooks/audio/useEngine';

const formSchema = z.object({
  title: z.string().trim().min(1).max(MAX_RECORDING_TITLE_LENGTH),
});

const validateForm = validateWithSchema(formSchema, {
  title: `Enter a name of up to ${MAX_RECORDING_TITLE_LENGTH} characters.`,
});

interface RenameRecordingDialogProps {
  recording: Recording;
  onClose(): void;
}

export function RenameRecordingDialog({
  recording,
  onClose,
}: RenameRecordingDialogProps) {
  const { library } = useEngine().recorder;

  return (
    <FormDialog
      title="Rename recording"
      confirmLabel="Save"
      initialValues={{ title: recording.title }}
      validate={validateForm}
      onSubmit={({ title }) => library.renameRecording(recording.id, title)}
      onClose={onClose}
    >
      <DialogTextField name="title" label="Name" autoFocus />
    </FormDialog>
  );
}
