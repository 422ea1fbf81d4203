import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogCard, type DialogCardProps } from './DialogCard';
import { FadeInView } from './FadeInView';

/** A modal dialog that is visible while it is mounted. */
export function Dialog(props: DialogCardProps) {
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is outside the app's root view. */}
      <GestureHandlerRootView>
        {/* `animationType` would also delay the dismissal, during which iOS presents no other modal. */}
        <FadeInView style={StyleSheet.absoluteFill}>
          <DialogCard {...props} />
        </FadeInView>
      </GestureHandlerRootView>
    </Modal>
  );
}
