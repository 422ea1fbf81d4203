import { Formik } from 'formik';
import { useState } from 'react';
import { USER_QUERY_KEY } from '../../api/account';
import { hasErrorCode } from '../../api/ApiError';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { usePlatform } from '../../contexts/AppServicesContext';
import { getErrorMessage } from '../../formatting/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import { GenerateForm } from './GenerateForm';
import {
  DEFAULT_VALUES,
  formSchema,
  validateForm,
  type FormValues,
} from './generationForm';

export function GenerateScreen({ navigation, route }: ScreenProps<'Generate'>) {
  const { library, queryClient } = useAccountServices();
  const { device } = usePlatform();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const initialValues = { ...DEFAULT_VALUES, ...route.params };

  function handleRefusal(error: unknown) {
    device.playHaptic('error');
    if (hasErrorCode(error, 'insufficient_credits')) {
      // The balance on screen is stale. With the current one, the footer offers the Store.
      return queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
    }
    setErrorMessage(getErrorMessage(error));
  }

  async function submitGeneration(values: FormValues) {
    const { prompt, ...params } = formSchema.parse(values);
    setErrorMessage(null);
    try {
      await library.jobSubmitter.submitGeneration(prompt, params);
    } catch (error) {
      return handleRefusal(error);
    }
    device.playHaptic('success');
    if (navigation.isFocused()) navigation.replace('Jobs');
  }

  return (
    <Formik
      initialValues={initialValues}
      validate={validateForm}
      onSubmit={submitGeneration}
    >
      <GenerateForm errorMessage={errorMessage} />
    </Formik>
  );
}
