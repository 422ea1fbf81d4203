import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import styled from 'styled-components/native';
import { CreditBalance } from '../../components/CreditBalance';
import { KeyField } from '../../components/KeyWheel/KeyField';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { Text } from '../../components/Text';
import { VocalSelector } from '../../components/VocalSelector';
import { formatDuration } from '../../formatting/values';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Column } from '../../theme/layout';
import {
  BPM_RANGE,
  LENGTH_RANGE_SEC,
  validateForm,
  type FormValues,
} from './generationForm';
import { PromptField } from './PromptField';
import { SliderField } from './SliderField';
import { SubmitFooter } from './SubmitFooter';

const LENGTH_STEP_SEC = 5;

/** Sits in the empty corner beside the wheel. */
const KeyLabel = styled(Text)`
  position: absolute;
  top: 4px;
`;

export function GenerateForm({
  errorMessage,
}: {
  errorMessage: string | null;
}) {
  const { values, isSubmitting, setFieldValue, submitForm } =
    useFormikContext<FormValues>();
  const isTablet = useIsTablet();
  const promptRef = useRef<TextInput>(null);
  useDiscardGuard(values.prompt.trim() !== '' && !isSubmitting, {
    title: 'Discard your description?',
    message: 'This track has not been generated yet.',
  });

  function handleSubmit() {
    // Focusing scrolls the field and its error into view.
    if (validateForm(values).prompt) promptRef.current?.focus();
    else Keyboard.dismiss();
    void submitForm();
  }

  return (
    <Screen
      title="Generate"
      actions={<CreditBalance />}
      footer={
        <SubmitFooter errorMessage={errorMessage} onSubmit={handleSubmit} />
      }
    >
      <Column $gap={isTablet ? 24 : 12}>
        <SessionExpiredBanner />
        <PromptField ref={promptRef} />
        <VocalSelector
          isVocal={values.isVocal}
          onChange={isVocal => setFieldValue('isVocal', isVocal)}
        />
        <Column $gap={isTablet ? 24 : 4}>
          <SliderField
            name="bpm"
            label="Tempo"
            range={BPM_RANGE}
            step={1}
            formatValue={bpm => `${bpm} BPM`}
          />
          <SliderField
            name="lengthSec"
            label="Length"
            range={LENGTH_RANGE_SEC}
            step={LENGTH_STEP_SEC}
            formatValue={lengthSec => formatDuration(lengthSec * 1000)}
          />
          <View>
            <KeyLabel variant="label" color="textSecondary" aria-hidden>
              Key
            </KeyLabel>
            <KeyField gapColor="background" />
          </View>
        </Column>
      </Column>
    </Screen>
  );
}
