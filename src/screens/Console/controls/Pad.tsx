import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTouchGesture } from '../../../components/controls/useTouchGesture';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { PadFace, type PadFaceProps } from './PadFace';

const styles = StyleSheet.create({
  target: { flex: 1 },
  pressed: { opacity: 0.75, transform: [{ scale: 0.96 }] },
});

interface PadProps extends PadFaceProps {
  /** For screen readers. */
  label: string;
  /** Makes the pad a switch, which has `activeVariant` while it is on. */
  isOn?: boolean;
  activeVariant?: PadFaceProps['variant'];
  pressedVariant?: PadFaceProps['variant'];
  /** Called on touch-down. */
  onPress(): void;
  onRelease?(isCancelled: boolean): void;
  onDisabledPress?(): void;
  /** Replaces the press and release that a screen reader's activation performs. */
  onActivate?(): void;
  /** A screen reader's equivalent of holding the pad. */
  holdAction?: { label: string; onPerform(): void };
}

/** A performing button. It fills its parent, acts on touch-down and works beside other touches. */
export function Pad({
  label,
  isOn,
  variant,
  activeVariant = 'filled',
  pressedVariant = variant,
  onPress,
  onRelease,
  onDisabledPress,
  onActivate,
  holdAction,
  ...faceProps
}: PadProps) {
  const { device } = usePlatform();
  const [isPressed, setIsPressed] = useState(false);

  function pressPad() {
    if (faceProps.isDisabled) return onDisabledPress?.();
    onPress();
    setIsPressed(true);
    device.playHaptic('impact');
  }

  function releasePad(isCancelled: boolean) {
    onRelease?.(isCancelled || faceProps.isDisabled === true);
    setIsPressed(false);
  }

  function performAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'hold') return holdAction?.onPerform();
    if (onActivate) return onActivate();
    pressPad();
    releasePad(false);
  }

  const gesture = useTouchGesture({
    onTouchStart: pressPad,
    onTouchEnd: releasePad,
  });
  const offVariant = isPressed ? pressedVariant : variant;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role={isOn === undefined ? 'button' : 'switch'}
        aria-label={label}
        aria-checked={isOn}
        aria-disabled={faceProps.isDisabled}
        accessibilityActions={[
          { name: 'activate' },
          ...(holdAction ? [{ name: 'hold', label: holdAction.label }] : []),
        ]}
        onAccessibilityAction={performAction}
        // Without this handler, VoiceOver activates the pad with a synthesized touch.
        onAccessibilityTap={onActivate}
        style={[styles.target, isPressed && styles.pressed]}
      >
        <PadFace variant={isOn ? activeVariant : offVariant} {...faceProps} />
      </View>
    </GestureDetector>
  );
}
