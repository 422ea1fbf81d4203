import styled from 'styled-components/native';
import { usePlatform } from '../contexts/AppServicesContext';
import { Row, TOUCH_TARGET_SIZE } from '../theme/layout';
import type { ChoiceProps } from './SegmentedControl';
import { SlidingView } from './SlidingView';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Tab = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  min-height: ${TOUCH_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
  border-bottom-width: 2px;
  border-bottom-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Indicator = styled(SlidingView)`
  position: absolute;
  left: 0px;
  bottom: 0px;
  height: 2px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { device } = usePlatform();
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <Row $gap={0} role="tablist" aria-label={label}>
      {options.map((option, index) => (
        <Tab
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => {
            device.playHaptic('selection');
            onChange(option.value);
          }}
        >
          <Text
            variant="heading"
            align="center"
            color={index === selectedIndex ? 'text' : 'textSecondary'}
          >
            {option.label}
          </Text>
        </Tab>
      ))}
      <Indicator
        offsetPct={selectedIndex * 100}
        style={{ width: `${100 / options.length}%` }}
      />
    </Row>
  );
}
