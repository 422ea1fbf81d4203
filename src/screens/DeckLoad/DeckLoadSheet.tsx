import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { DeckId } from '../../models/deck';
import { Fill, Row, SCREEN_PADDING } from '../../theme/layout';

const Scrim = styled(SafeAreaView)`
  flex: 1;
  align-items: center;
  justify-content: flex-end;
  padding: 12px 8px 0px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Sheet = styled.View`
  flex: 1;
  flex-direction: row;
  width: 100%;
  max-width: 860px;
  max-height: 640px;
  overflow: hidden;
  border-width: 1px;
  border-bottom-width: 0px;
  border-top-left-radius: 16px;
  border-top-right-radius: 16px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.background};
`;

const Sidebar = styled.View`
  width: 260px;
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Header = styled(Row)`
  gap: 0px;
  padding: 14px ${SCREEN_PADDING}px 0px 4px;
`;

const styles = StyleSheet.create({
  sidebarContent: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_PADDING },
});

interface DeckLoadSheetProps {
  deckId: DeckId;
  sidebar: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A landscape sheet over the Console. The controls are in a sidebar, which leaves the height to the list. */
export function DeckLoadSheet({
  deckId,
  sidebar,
  children,
  onClose,
}: DeckLoadSheetProps) {
  const paddingBottom = useSafeAreaInsets().bottom;
  const title = `Load deck ${deckId}`;
  return (
    <Scrim edges={['top', 'left', 'right']}>
      <Pressable
        style={StyleSheet.absoluteFill}
        tabIndex={-1}
        aria-hidden
        onPress={onClose}
      />
      <Sheet
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
      >
        <Sidebar
          style={{ paddingBottom: Math.max(paddingBottom, SCREEN_PADDING) }}
        >
          <Header>
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Text variant="title" role="heading" color={`deck${deckId}`}>
              {title}
            </Text>
          </Header>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.sidebarContent}
          >
            {sidebar}
          </ScrollView>
        </Sidebar>
        <Fill style={{ paddingBottom }}>{children}</Fill>
      </Sheet>
    </Scrim>
  );
}
