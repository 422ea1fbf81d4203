import styled from 'styled-components/native';
import { Row, TOUCH_TARGET_SIZE } from '../theme/layout';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Tab = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  min-height: ${TOUCH_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
  border-bottom-width: 2px;
  border-bottom-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accent : theme.colors.surfaceElevated};
`;

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Row $gap={0} role="tablist" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="heading"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Tab>
        );
      })}
    </Row>
  );
}
