import { useField, useFormikContext } from 'formik';
import { TextField, type TextFieldProps } from '../TextField';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

/** A formik text field. Its error appears after the first attempt to submit. */
export function FormTextField({ name, ...fieldProps }: FormTextFieldProps) {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const { submitCount } = useFormikContext();
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={submitCount > 0 ? error : undefined}
      onChangeText={text => setValue(text)}
    />
  );
}
