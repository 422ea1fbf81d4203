import './expoEnvironment';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device, HapticType } from '../services/platform/Device';
import { shareFile } from './fileSharing';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } =
  Haptics;

// On Android the generic selection and impact effects are buzzes of 50 ms, too long for a drum pad.
const HAPTIC_EFFECTS: Record<HapticType, () => Promise<void>> = {
  selection: Platform.select({
    android: () =>
      Haptics.performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    default: Haptics.selectionAsync,
  }),
  impact: Platform.select({
    android: () =>
      Haptics.performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
    default: () => Haptics.impactAsync(ImpactFeedbackStyle.Light),
  }),
  success: () => Haptics.notificationAsync(NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(NotificationFeedbackType.Error),
};

export const device: Device = {
  hideSplashScreen() {
    void BootSplash.hide({ fade: true });
  },

  acquireWakeLock() {
    const tag = nanoid();
    void activateKeepAwakeAsync(tag);
    return () => {
      // Rejects when Android has destroyed the activity, whose window held the lock.
      deactivateKeepAwake(tag).catch(() => {});
    };
  },

  playHaptic(type) {
    void HAPTIC_EFFECTS[type]();
  },

  shareFile,
};
