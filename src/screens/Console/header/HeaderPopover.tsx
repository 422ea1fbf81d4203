import { usePreventRemove } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { FadeInView } from '../../../components/FadeInView';
import { Panel } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { ConsoleMenu } from './ConsoleMenu';
import { KeyControls } from './KeyControls';

/** The horizontal distance from the screen's centre to the button that opens each popover. */
const ANCHOR_OFFSETS = { A: -116, menu: 72, B: 116 };

const Overlay = styled(FadeInView)`
  align-items: center;
`;

const Backdrop = styled(Pressable)`
  background-color: ${({ theme }) => theme.colors.background};
  opacity: 0.45;
`;

const Card = styled(Panel)`
  width: 300px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

function Popover({ name }: { name: keyof typeof ANCHOR_OFFSETS }) {
  const { layout, store } = useConsole();

  function closePopover() {
    store.setState({ openPopover: null });
  }

  // Android's back button closes the popover and not the Console.
  usePreventRemove(true, closePopover);

  return (
    <Overlay
      style={StyleSheet.absoluteFill}
      aria-modal
      onAccessibilityEscape={closePopover}
    >
      <Backdrop
        role="button"
        aria-label="Close"
        style={StyleSheet.absoluteFill}
        onPress={closePopover}
      />
      <Card style={{ top: layout.headerHeight, left: ANCHOR_OFFSETS[name] }}>
        {name === 'menu' ? (
          <ConsoleMenu onClose={closePopover} />
        ) : (
          <KeyControls deckId={name} />
        )}
      </Card>
    </Overlay>
  );
}

export function HeaderPopover() {
  const name = useStore(useConsole().store, state => state.openPopover);
  return name && <Popover name={name} />;
}
