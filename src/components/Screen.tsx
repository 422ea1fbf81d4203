import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Fill, SCREEN_PADDING } from '../theme/layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const Background = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.View`
  padding: 8px ${SCREEN_PADDING}px 12px;
  gap: 8px;
`;

const styles = StyleSheet.create({
  safeArea: {
    flex: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
  },
  wideSafeArea: { maxWidth: 1080 },
  scrollContent: {
    flexGrow: 1,
    gap: 16,
    padding: SCREEN_PADDING,
    paddingTop: 4,
  },
});

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False for content that scrolls itself, such as a list; it then gets no padding. */
  isScrollable?: boolean;
  /** Uses the width of a tablet, where other screens are a centred column. */
  isWide?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a portrait screen. Without `title` it has no header. */
export function Screen({
  title,
  isScrollable = true,
  isWide = false,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <Background behavior="padding">
      <SafeAreaView style={[styles.safeArea, isWide && styles.wideSafeArea]}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <Fill>{children}</Fill>
        )}
        {footer && <Footer>{footer}</Footer>}
      </SafeAreaView>
    </Background>
  );
}
