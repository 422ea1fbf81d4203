import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Column, Panel, SCREEN_PADDING } from '../theme/layout';
import { Text } from './Text';

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 0px ${SCREEN_PADDING}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Card = styled(Panel)<{ $verticalMargin: number }>`
  flex-shrink: 1;
  width: 100%;
  max-width: 420px;
  margin: ${({ $verticalMargin }) => $verticalMargin}px 0px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

const Content = styled(Column)`
  padding: 20px;
  gap: 16px;
`;

const Header = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Titles = styled.View`
  flex: 1;
  justify-content: center;
  gap: 4px;
`;

export interface DialogCardProps {
  title: string;
  message?: string;
  /** Shown before the title. */
  art?: ReactNode;
  children: ReactNode;
  /** Called on a press outside the card and on the system's back or escape action. */
  onClose(): void;
}

/** A centred card over a scrim that fills its parent. */
export function DialogCard({
  title,
  message,
  art,
  children,
  onClose,
}: DialogCardProps) {
  const insets = useSafeAreaInsets();
  return (
    <Scrim behavior="padding">
      <Pressable
        style={StyleSheet.absoluteFill}
        tabIndex={-1}
        aria-hidden
        onPress={onClose}
      />
      <Card
        aria-modal
        onAccessibilityEscape={onClose}
        $verticalMargin={Math.max(insets.top, insets.bottom, 8)}
      >
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <Content>
            <Header>
              {art}
              <Titles>
                <Text variant="title" role="heading" numberOfLines={3}>
                  {title}
                </Text>
                {message !== undefined && (
                  <Text color="textSecondary">{message}</Text>
                )}
              </Titles>
            </Header>
            {children}
          </Content>
        </ScrollView>
      </Card>
    </Scrim>
  );
}
