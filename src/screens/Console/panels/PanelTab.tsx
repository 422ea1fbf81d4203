import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useTouchGesture } from '../../../components/controls/useTouchGesture';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { ConsoleText } from '../controls/ConsoleText';

const Frame = styled.View<{ $isSelected: boolean }>`
  flex: 1;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-bottom-width: 2px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accent : theme.colors.surfaceElevated};
`;

const ActivityDot = styled.View`
  position: absolute;
  top: 5px;
  width: 5px;
  height: 5px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

interface PanelTabProps {
  title: string;
  isSelected: boolean;
  hasActiveControl: boolean;
  onSelect(): void;
}

export function PanelTab({
  title,
  isSelected,
  hasActiveControl,
  onSelect,
}: PanelTabProps) {
  const { device } = usePlatform();
  const gesture = useTouchGesture({
    onTouchStart() {
      onSelect();
      device.playHaptic('selection');
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <Frame
        accessible
        role="tab"
        aria-label={hasActiveControl ? `${title}, in use` : title}
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSelect}
        $isSelected={isSelected}
      >
        <ConsoleText
          variant="label"
          color={isSelected ? 'text' : 'textSecondary'}
        >
          {title.toUpperCase()}
        </ConsoleText>
        {hasActiveControl && <ActivityDot />}
      </Frame>
    </GestureDetector>
  );
}
