import {
  Formik,
  useFormikContext,
  type FormikConfig,
  type FormikValues,
} from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../components/form/FormTextField';

interface FormDialogProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validate'
> {
  title: string;
  message?: string;
  children: ReactNode;
  onSubmit(values: Values): void;
  onClose(): void;
}

/** Once a field has changed, only Cancel and Done close the dialog, so a stray tap loses no text. */
export function FormDialog<Values extends FormikValues>({
  title,
  message,
  children,
  onSubmit,
  onClose,
  ...formConfig
}: FormDialogProps<Values>) {
  function submitValues(values: Values) {
    onSubmit(values);
    onClose();
  }

  return (
    <Formik {...formConfig} onSubmit={submitValues}>
      {({ dirty, submitForm }) => (
        <Dialog
          title={title}
          message={message}
          onClose={dirty ? () => Keyboard.dismiss() : onClose}
        >
          {children}
          <DialogActions
            confirmButton={{ label: 'Done', onPress: submitForm }}
            onCancel={onClose}
          />
        </Dialog>
      )}
    </Formik>
  );
}

/** Typing replaces its text, and the return key submits the dialog. */
export function DialogTextField(props: FormTextFieldProps) {
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={submitForm}
      {...props}
    />
  );
}
