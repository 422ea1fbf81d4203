import { useFormikContext } from 'formik';
import { useState } from 'react';
import { zNewPassword } from '../../api/generated/zod.gen';
import { IconButton } from '../IconButton';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export const NEW_PASSWORD_MESSAGE = `Use ${zNewPassword.minLength} to ${zNewPassword.maxLength} characters.`;

interface PasswordFieldProps extends Partial<FormTextFieldProps> {
  isNew: boolean;
}

/** The last field of a form; its return key submits. */
export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps) {
  const { submitForm } = useFormikContext();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      hint={isNew ? NEW_PASSWORD_MESSAGE : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={submitForm}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
