import { useFormikContext } from 'formik';
import type { Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import styled from 'styled-components/native';
import { FormTextField } from '../../components/form/FormTextField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../theme/layout';
import { getExamplePrompt } from './examplePrompts';
import {
  countPromptCharacters,
  PROMPT_LENGTH_RANGE,
  type FormValues,
} from './generationForm';

const styles = StyleSheet.create({
  // The margins keep scrolled text clear of the outline and the counter.
  input: {
    minHeight: 54,
    maxHeight: 160,
    marginTop: 10,
    marginBottom: 32,
    paddingTop: 0,
    paddingBottom: 0,
    verticalAlign: 'top',
  },
});

const CounterFrame = styled.View`
  position: absolute;
  right: 12px;
  bottom: 0px;
  height: 35px;
  justify-content: center;
`;

const ExampleButton = styled(Touchable)`
  position: absolute;
  left: 0px;
  bottom: 0px;
  height: ${TOUCH_TARGET_SIZE}px;
  padding: 9px 10px 0px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
`;

export function PromptField({ ref }: { ref: Ref<TextInput> }) {
  const { values, setFieldValue } = useFormikContext<FormValues>();
  const characterCount = countPromptCharacters(values.prompt);
  const maxCount = PROMPT_LENGTH_RANGE.max;

  return (
    <FormTextField
      ref={ref}
      name="prompt"
      label="Description"
      isLabelHidden
      placeholder="Describe the genre, the mood and the instruments"
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={styles.input}
      accessory={
        <>
          {values.prompt === '' && (
            <ExampleButton
              onPress={() =>
                setFieldValue('prompt', getExamplePrompt(values.bpm))
              }
            >
              <Icon name="lightbulb-on-outline" size={18} color="accent" />
              <Text variant="caption" color="accent">
                Use an example
              </Text>
            </ExampleButton>
          )}
          <CounterFrame>
            <Text
              variant="caption"
              color={characterCount > maxCount ? 'error' : 'textSecondary'}
              aria-label={`${characterCount} of ${maxCount} characters`}
            >
              {characterCount} / {maxCount}
            </Text>
          </CounterFrame>
        </>
      }
    />
  );
}
