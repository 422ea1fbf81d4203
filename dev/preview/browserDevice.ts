import type { Device } from '../../src/services/platform/Device';

/** A desktop browser has no splash screen, wake lock or haptics to drive. Sharing downloads the file. */
export const browserDevice: Device = {
  hideSplashScreen() {},
  acquireWakeLock: () => () => {},
  playHaptic() {},
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
