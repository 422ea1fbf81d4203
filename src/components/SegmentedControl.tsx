import styled from 'styled-components/native';
import { Button } from './Button';
import type { IconName } from './Icon';

const Group = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Segment = styled(Button)`
  flex: 1;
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
  return (
    <Group role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Segment
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          variant={option.value === value ? 'primary' : 'neutral'}
          label={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}
