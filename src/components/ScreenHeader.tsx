import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill, Row, SCREEN_PADDING } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

const Frame = styled(Row)<{ $isRoot: boolean }>`
  min-height: 60px;
  gap: ${({ $isRoot }) => ($isRoot ? 0 : 4)}px;
  padding-left: ${({ $isRoot }) => ($isRoot ? SCREEN_PADDING : 2)}px;
  padding-right: ${({ $isRoot }) => ($isRoot ? 6 : SCREEN_PADDING)}px;
`;

export interface ScreenHeaderProps {
  title: string;
  /** A root screen has a large title and no back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  isRoot = false,
  actions,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <Frame $isRoot={isRoot}>
      {!isRoot && (
        <IconButton
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <Fill>
        <Text
          variant={isRoot ? 'display' : 'title'}
          role="heading"
          numberOfLines={1}
        >
          {title}
        </Text>
      </Fill>
      {actions}
    </Frame>
  );
}
