import { useField } from 'formik';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { usePlatform } from '../../contexts/AppServicesContext';
import { usePressRepeat } from '../../hooks/usePressRepeat';
import { Fill, Row } from '../../theme/layout';

/** Aligns the icons, and not their touch targets, with the screen's margins. */
const Controls = styled(Row)`
  margin: 0px -12px;
`;

interface SliderFieldProps {
  name: string;
  label: string;
  range: { min: number; max: number };
  /** The resolution of the slider. The buttons beside it step by 1. */
  step: number;
  formatValue(value: number): string;
}

export function SliderField({
  name,
  label,
  range,
  step,
  formatValue,
}: SliderFieldProps) {
  const { device } = usePlatform();
  const [{ value }, , { setValue }] = useField<number>(name);

  function changeValue(requestedValue: number) {
    const nextValue = clamp(requestedValue, range.min, range.max);
    if (nextValue === value) return;
    device.playHaptic('selection');
    void setValue(nextValue);
  }

  const decreaseProps = usePressRepeat(() => changeValue(value - 1));
  const increaseProps = usePressRepeat(() => changeValue(value + 1));

  return (
    <View>
      <Row aria-hidden>
        <Fill>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </Fill>
        <Text variant="number">{formatValue(value)}</Text>
      </Row>
      <Controls $gap={0}>
        <IconButton
          icon="minus"
          color="textSecondary"
          label={`Decrease ${label.toLowerCase()}`}
          {...decreaseProps}
        />
        <Fill>
          <Slider
            label={label}
            value={value}
            valueText={formatValue(value)}
            step={step}
            onChange={changeValue}
            {...range}
          />
        </Fill>
        <IconButton
          icon="plus"
          color="textSecondary"
          label={`Increase ${label.toLowerCase()}`}
          {...increaseProps}
        />
      </Controls>
    </View>
  );
}
