import styled from 'styled-components/native';

export const TOUCH_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Takes the remaining space of a row or column. */
export const Fill = styled.View`
  flex: 1;
`;

export const Panel = styled.View<{ $padding?: number; $gap?: number }>`
  padding: ${({ $padding = 0 }) => $padding}px;
  gap: ${({ $gap = 0 }) => $gap}px;
  border-radius: ${({ theme }) => theme.radii.large}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

/** One row of a virtualized list. Consecutive rows look like one `Panel`. */
export const PanelRow = styled.View<{ $isFirst: boolean; $isLast: boolean }>(
  ({ theme, $isFirst, $isLast }) => {
    const topRadius = $isFirst ? theme.radii.large : 0;
    const bottomRadius = $isLast ? theme.radii.large : 0;
    return {
      borderTopLeftRadius: topRadius,
      borderTopRightRadius: topRadius,
      borderBottomLeftRadius: bottomRadius,
      borderBottomRightRadius: bottomRadius,
      backgroundColor: theme.colors.surface,
    };
  },
);

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;
