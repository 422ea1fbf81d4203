import { z } from 'zod';
import { zEmail } from '../../api/generated/zod.gen';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export const emailSchema = z.string().trim().pipe(zEmail);
export const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export function EmailField(props: Partial<FormTextFieldProps>) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
