import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { SlidingView } from './SlidingView';

const Frame = styled.View`
  height: 4px;
  border-radius: 2px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Bar = styled(SlidingView)<{ $color: ColorName }>`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
}: ProgressBarProps) {
  const percentage = Math.round(progress * 100);

  return (
    <Frame
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Bar $color={color} offsetPct={percentage - 100} />
    </Frame>
  );
}
