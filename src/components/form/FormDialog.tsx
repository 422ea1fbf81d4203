import {
  Formik,
  useFormikContext,
  type FormikConfig,
  type FormikValues,
} from 'formik';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../contexts/AppServicesContext';
import { SAVE_FAILURE_MESSAGE } from '../../formatting/errorMessages';
import { Banner } from '../Banner';
import { Dialog } from '../Dialog';
import { DialogActions } from '../DialogActions';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface FormDialogProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validate'
> {
  title: string;
  message?: string;
  confirmLabel?: string;
  children: ReactNode;
  /** The dialog then closes, unless this throws. */
  onSubmit(values: Values): void;
  onClose(): void;
}

/** Once a field has changed, only its buttons close the dialog, so a stray tap loses no text. */
export function FormDialog<Values extends FormikValues>({
  title,
  message,
  confirmLabel = 'Done',
  children,
  onSubmit,
  onClose,
  ...formConfig
}: FormDialogProps<Values>) {
  const { crashReporter } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);

  function submitValues(values: Values) {
    try {
      onSubmit(values);
      onClose();
    } catch (error) {
      crashReporter.reportError(error, 'submitDialog');
      setHasFailed(true);
    }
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
          {hasFailed && <Banner tone="error" message={SAVE_FAILURE_MESSAGE} />}
          <DialogActions
            confirmButton={{ label: confirmLabel, onPress: submitForm }}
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
