import { Formik, type FormikHelpers } from 'formik';
import { z } from 'zod';
import {
  MAX_RECORDING_TITLE_LENGTH,
  type Recording,
} from '../../audio/recording/RecordingLibrary';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { FormTextField } from '../../components/form/FormTextField';
import { validateWithSchema } from '../../components/form/validateWithSchema';
import { useEngine } from '../../hooks/audio/useEngine';

const formSchema = z.object({
  title: z.string().trim().min(1).max(MAX_RECORDING_TITLE_LENGTH),
});

type FormValues = z.infer<typeof formSchema>;

const validateForm = validateWithSchema<FormValues>(formSchema, {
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

  function saveTitle(
    { title }: FormValues,
    { setFieldError }: FormikHelpers<FormValues>,
  ) {
    try {
      library.renameRecording(recording.id, title);
      onClose();
    } catch {
      setFieldError(
        'title',
        "Couldn't save the name. Your storage may be full.",
      );
    }
  }

  return (
    <Dialog title="Rename recording" onClose={onClose}>
      <Formik
        initialValues={{ title: recording.title }}
        validate={validateForm}
        onSubmit={saveTitle}
      >
        {({ submitForm }) => (
          <>
            <FormTextField
              name="title"
              label="Name"
              autoFocus
              selectTextOnFocus
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            <DialogActions
              confirmButton={{ label: 'Save', onPress: submitForm }}
              onCancel={onClose}
            />
          </>
        )}
      </Formik>
    </Dialog>
  );
}
