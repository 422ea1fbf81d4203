import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';

const Frame = styled.View<{ $size: number; $color: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme, $color }) => `${theme.colors[$color]}24`};
`;

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size: number;
}

/** Replaces the cover art in a row that has none. */
export function IconTile({ icon, color, size }: IconTileProps) {
  return (
    <Frame $size={size} $color={color}>
      <Icon name={icon} color={color} size={size / 2} />
    </Frame>
  );
}
