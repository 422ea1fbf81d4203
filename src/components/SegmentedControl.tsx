import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { usePlatform } from '../contexts/AppServicesContext';
import { Button } from './Button';
import type { IconName } from './Icon';

const Group = styled.View`
  flex-direction: row;
  gap: 8px;
`;

/** The segments are equal, except that a label with large text can take space from the others. */
const Segment = styled(Button)<{ $isTextEnlarged: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $isTextEnlarged }) => ($isTextEnlarged ? 'auto' : '0px')};
  padding: 4px;
`;

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { fontScale } = useWindowDimensions();
  const { device } = usePlatform();
  return (
    <Group role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Segment
          key={option.value}
          $isTextEnlarged={fontScale > 1}
          role="radio"
          aria-checked={option.value === value}
          variant={option.value === value ? 'primary' : 'neutral'}
          label={option.label}
          icon={option.icon}
          onPress={() => {
            device.playHaptic('selection');
            onChange(option.value);
          }}
        />
      ))}
    </Group>
  );
}
