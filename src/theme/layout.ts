import styled from 'styled-components/native';

export const TOUCH_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;
/** Portrait content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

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

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;
