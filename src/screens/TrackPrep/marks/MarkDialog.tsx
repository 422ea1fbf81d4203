import { z } from 'zod';
import { zMarkName } from '../../../api/generated/zod.gen';
import {
  DialogTextField,
  FormDialog,
} from '../../../components/form/FormDialog';
import { validateWithSchema } from '../../../components/form/validateWithSchema';
import { formatDuration } from '../../../formatting/values';
import type { MarkFields } from '../../../reducers/trackDraftReducer';
import { useEditor } from '../EditorContext';
import { formatPosition, parsePosition } from '../numberText';

interface MarkDialogProps {
  title: string;
  mark: MarkFields;
  onSubmit(fields: MarkFields): void;
  onClose(): void;
}

export function MarkDialog({
  mark,
  onSubmit,
  ...dialogProps
}: MarkDialogProps) {
  const { durationMs } = useEditor().track;
  const initialValues = {
    name: mark.name,
    position: formatPosition(mark.positionMs),
  };
  const formSchema = z.object({
    name: z.string().trim().pipe(zMarkName),
    position: z
      .string()
      .transform(parsePosition)
      .pipe(z.number().max(durationMs)),
  });
  const validateForm = validateWithSchema(formSchema, {
    name: `Enter a name of up to ${zMarkName.maxLength} characters.`,
    position: `Enter a time from 0:00 to ${formatDuration(durationMs)}.`,
  });

  function submitMark(values: typeof initialValues) {
    const { name, position } = formSchema.parse(values);
    // The text is rounded, so unchanged text must not replace the exact position.
    const hasMoved = values.position !== initialValues.position;
    onSubmit({ name, positionMs: hasMoved ? position : mark.positionMs });
  }

  return (
    <FormDialog
      {...dialogProps}
      initialValues={initialValues}
      validate={validateForm}
      onSubmit={submitMark}
    >
      <DialogTextField
        name="name"
        label="Name"
        autoCapitalize="none"
        autoFocus
      />
      <DialogTextField
        name="position"
        label="Time"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
