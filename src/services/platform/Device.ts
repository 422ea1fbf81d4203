export type HapticType = 'selection' | 'impact' | 'success' | 'error';

export interface SharedFile {
  uri: string;
  /** The name that the receiving app shows. */
  fileName: string;
  mimeType: string;
}

export interface Device {
  hideSplashScreen(): void;
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock(): () => void;
  playHaptic(type: HapticType): void;
  /** Opens the system share sheet. Resolves when it closes, also on cancellation. */
  shareFile(file: SharedFile): Promise<void>;
}
