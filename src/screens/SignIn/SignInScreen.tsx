import { Formik } from 'formik';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import styled from 'styled-components/native';
import { z } from 'zod';
import { signIn, signInWithPlatform, signUp } from '../../api/auth';
import { zNewPassword, zSignInRequest } from '../../api/generated/zod.gen';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import {
  EmailField,
  emailSchema,
  INVALID_EMAIL_MESSAGE,
} from '../../components/form/EmailField';
import {
  NEW_PASSWORD_MESSAGE,
  PasswordField,
} from '../../components/form/PasswordField';
import { validateWithSchema } from '../../components/form/validateWithSchema';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useAppServices } from '../../contexts/AppServicesContext';
import { useSignIn } from '../../hooks/account/useSignIn';
import type { ScreenProps } from '../../navigation/routes';
import type { IdentityProvider } from '../../services/platform/IdentityProvider';
import { Column } from '../../theme/layout';
import { BrandHeader } from './BrandHeader';
import { PlatformButtons } from './PlatformButtons';

const MODES = {
  signIn: {
    value: 'signIn',
    label: 'Sign in',
    sendCredentials: signIn,
    validate: validateWithSchema(
      zSignInRequest.extend({ email: emailSchema }),
      { email: INVALID_EMAIL_MESSAGE, password: 'Enter your password.' },
    ),
  },
  signUp: {
    value: 'signUp',
    label: 'Create account',
    sendCredentials: signUp,
    validate: validateWithSchema(
      z.object({ email: emailSchema, password: zNewPassword }),
      { email: INVALID_EMAIL_MESSAGE, password: NEW_PASSWORD_MESSAGE },
    ),
  },
} as const;

const Form = styled.View`
  flex-grow: 1;
  width: 100%;
  max-width: 420px;
  align-self: center;
  justify-content: center;
  gap: 16px;
`;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session } = useAppServices();
  const { submitRequest, isPending, errorMessage, clearError } = useSignIn();
  const [modeName, setModeName] = useState<keyof typeof MODES>('signIn');
  const passwordInput = useRef<TextInput>(null);
  const mode = MODES[modeName];
  const expiredUser = session.store.getState().user;

  function signInWithProvider(provider: IdentityProvider) {
    return submitRequest(async apiClient => {
      const identityToken = await provider.requestIdentityToken();
      if (identityToken === null) return null;
      return signInWithPlatform(apiClient, {
        provider: provider.name,
        identityToken,
      });
    });
  }

  return (
    <Formik
      initialValues={{ email: expiredUser?.email ?? '', password: '' }}
      validate={mode.validate}
      onSubmit={credentials =>
        submitRequest(apiClient => mode.sendCredentials(apiClient, credentials))
      }
    >
      {({ values, submitForm, resetForm }) => (
        <Screen title={expiredUser ? 'Sign in again' : undefined}>
          <Form>
            <BrandHeader />
            <Tabs
              label="Sign in or create an account"
              options={Object.values(MODES)}
              value={modeName}
              onChange={name => {
                setModeName(name);
                clearError();
                resetForm({ values });
              }}
            />
            <EmailField
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => passwordInput.current?.focus()}
            />
            <PasswordField ref={passwordInput} isNew={modeName === 'signUp'} />
            {errorMessage && <Banner tone="error" message={errorMessage} />}
            <Column $gap={0}>
              <Button
                variant="primary"
                label={mode.label}
                isLoading={isPending}
                onPress={submitForm}
              />
              {modeName === 'signIn' && (
                <Button
                  variant="link"
                  label="Forgot your password?"
                  onPress={() =>
                    navigation.navigate('PasswordReset', {
                      email: values.email,
                    })
                  }
                />
              )}
            </Column>
            <PlatformButtons
              disabled={isPending}
              onPress={signInWithProvider}
            />
          </Form>
        </Screen>
      )}
    </Formik>
  );
}
