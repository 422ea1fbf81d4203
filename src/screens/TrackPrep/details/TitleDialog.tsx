import { z } from 'zod';
import { zTrackTitle } from '../../../api/generated/zod.gen';
import {
  DialogTextField,
  FormDialog,
} from '../../../components/form/FormDialog';
import { validateWithSchema } from '../../../components/form/validateWithSchema';
import { useEditor } from '../EditorContext';

const formSchema = z.object({ title: z.string().trim().pipe(zTrackTitle) });

const validateForm = validateWithSchema(formSchema, {
  title: `Enter a title of up to ${zTrackTitle.maxLength} characters.`,
});

export function TitleDialog({ onClose }: { onClose(): void }) {
  const { draft, dispatch } = useEditor();
  return (
    <FormDialog
      title="Rename track"
      initialValues={{ title: draft.values.title }}
      validate={validateForm}
      onSubmit={values =>
        dispatch({ type: 'setDetails', details: formSchema.parse(values) })
      }
      onClose={onClose}
    >
      <DialogTextField name="title" label="Title" autoFocus />
    </FormDialog>
  );
}
