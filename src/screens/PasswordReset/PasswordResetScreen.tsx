import { Formik } from 'formik';
import { useState } from 'react';
import { z } from 'zod';
import { confirmPasswordReset, requestPasswordReset } from '../../api/auth';
import { zNewPassword, zResetCode } from '../../api/generated/zod.gen';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import {
  EmailField,
  emailSchema,
  INVALID_EMAIL_MESSAGE,
} from '../../components/form/EmailField';
import { FormTextField } from '../../components/form/FormTextField';
import {
  NEW_PASSWORD_MESSAGE,
  PasswordField,
} from '../../components/form/PasswordField';
import { validateWithSchema } from '../../components/form/validateWithSchema';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSignIn } from '../../hooks/account/useSignIn';
import type { ScreenProps } from '../../navigation/routes';

const FIELD_MESSAGES = {
  email: INVALID_EMAIL_MESSAGE,
  code: `Enter the ${zResetCode.maxLength} digits from the e-mail.`,
  password: NEW_PASSWORD_MESSAGE,
};

const requestSchema = z.object({ email: emailSchema });
const confirmationSchema = requestSchema.extend({
  code: z
    .string()
    .transform(code => code.replace(/[\s-]/g, ''))
    .pipe(zResetCode),
  password: zNewPassword,
});

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { submitRequest, isPending, errorMessage, clearError } = useSignIn();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const schema = isCodeSent ? confirmationSchema : requestSchema;

  return (
    <Formik
      initialValues={{ email: route.params.email, code: '', password: '' }}
      validate={validateWithSchema(schema, FIELD_MESSAGES)}
      onSubmit={(values, { resetForm }) =>
        submitRequest(async apiClient => {
          if (isCodeSent) {
            const confirmation = confirmationSchema.parse(values);
            return confirmPasswordReset(apiClient, confirmation);
          }
          await requestPasswordReset(apiClient, values.email);
          resetForm({ values });
          setIsCodeSent(true);
          return null;
        })
      }
    >
      {({ values, submitForm }) => (
        <Screen title="Reset password">
          <Text color="textSecondary">
            {isCodeSent
              ? `If ${values.email.trim()} has an account, a code is on its way. Enter it with your new password.`
              : 'Enter your e-mail and we will send you a code.'}
          </Text>
          {isCodeSent ? (
            <>
              <FormTextField
                name="code"
                label="Code"
                inputMode="numeric"
                autoComplete="one-time-code"
              />
              <PasswordField label="New password" isNew />
            </>
          ) : (
            <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
          )}
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            variant="primary"
            label={isCodeSent ? 'Save and sign in' : 'Send code'}
            isLoading={isPending}
            onPress={submitForm}
          />
          {isCodeSent && (
            <Button
              variant="link"
              label="I did not get a code"
              onPress={() => {
                clearError();
                setIsCodeSent(false);
              }}
            />
          )}
        </Screen>
      )}
    </Formik>
  );
}
