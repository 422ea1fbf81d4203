import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CREDIT_ICON } from '../../components/CreditBalance';
import { NeedsConnectionBanner } from '../../components/NeedsConnectionBanner';
import { formatCount } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getGenerationCost } from '../../models/generationCost';
import type { FormValues } from './generationForm';

interface SubmitFooterProps {
  /** Why the server refused the last submission. */
  errorMessage: string | null;
  onSubmit(): void;
}

export function SubmitFooter({ errorMessage, onSubmit }: SubmitFooterProps) {
  const navigation = useNavigation();
  const { values, isSubmitting } = useFormikContext<FormValues>();
  const { credits } = useCurrentUser();
  const isOnline = useIsOnline();
  const creditCost = getGenerationCost(values.lengthSec);
  const costText = formatCount(creditCost, 'credit');

  if (isOnline && credits < creditCost && !isSubmitting) {
    return (
      <>
        <Banner
          message={`This track costs ${costText}, and you have ${credits}.`}
        />
        <Button
          variant="primary"
          icon={CREDIT_ICON}
          label="Get credits"
          onPress={() => navigation.navigate('Store', { reason: 'credits' })}
        />
      </>
    );
  }

  return (
    <>
      <NeedsConnectionBanner />
      {isOnline && errorMessage !== null && (
        <Banner tone="error" message={errorMessage} />
      )}
      <Button
        variant="primary"
        icon="creation"
        label={`Generate for ${costText}`}
        disabled={!isOnline}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
