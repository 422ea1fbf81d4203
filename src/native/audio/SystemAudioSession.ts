import { AppState, Platform } from 'react-native';
import {
  type AudioContext,
  AudioManager,
  PlaybackNotificationManager as Notification,
} from 'react-native-audio-api';
import type { AudioSession, Interruption } from '../../audio/AudioBackend';
import NativeAudioRoute from './NativeAudioRoute';
import { startAudioClockTimer } from './startAudioClockTimer';

const NOTIFICATION_TITLE = 'Splitwax';
// The library enables these on the iOS lock screen, and they have no meaning for two decks.
const UNUSED_IOS_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;
// Lets the last fade and most of an effect's tail render.
const SUSPEND_DELAY_MS = 3000;

/** `system` is a call or another app. `user` is unplugged headphones or the pause button. */
type PauseCause = 'system' | 'user';

function setAudioFocus(hasFocus: boolean): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: hasFocus ? [] : ['mixWithOthers'],
  });
  // On Android this call also requests or abandons the focus.
  AudioManager.observeAudioInterruptions(hasFocus);
}

/**
 * The context renders while the app is in the foreground, so that pads respond at once, and in the
 * background only during playback. Other apps keep playing until playback starts. The audio focus and
 * the notification, which runs Android's foreground service, then last until the context is suspended.
 */
export class SystemAudioSession implements AudioSession {
  private readonly listeners = new Set<(interruption: Interruption) => void>();
  private readonly playbackTokens = new Set<symbol>();
  private pauseCause: PauseCause | null = null;
  private cancelSuspension: (() => void) | null = null;

  constructor(private readonly context: AudioContext) {
    setAudioFocus(false);
    AppState.addEventListener('change', () => this.updateContext());
    AudioManager.addSystemEventListener('interruption', event => {
      if (event.type === 'began') this.requestPause('system');
      else this.endSystemInterruption(event.shouldResume);
    });
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') this.requestPause('user');
    });
    NativeAudioRoute?.onBecomingNoisy(() => this.requestPause('user'));
    Notification.addEventListener('playbackNotificationPause', () =>
      this.requestPause('user'),
    );
    Notification.addEventListener('playbackNotificationPlay', () =>
      this.emitInterruption('resume'),
    );
  }

  acquirePlayback(): () => void {
    const token = Symbol();
    this.playbackTokens.add(token);
    this.pauseCause = null;
    setAudioFocus(true);
    this.handlePlaybackChange();
    return () => {
      if (this.playbackTokens.delete(token)) this.handlePlaybackChange();
    };
  }

  subscribeToInterruptions(
    listener: (interruption: Interruption) => void,
  ): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private isPlaying(): boolean {
    return this.playbackTokens.size > 0;
  }

  private emitInterruption(interruption: Interruption): void {
    for (const listener of this.listeners) listener(interruption);
  }

  private requestPause(cause: PauseCause): void {
    // Headphones that are unplugged during a call must keep its end from resuming on the speaker.
    const overridesCall = this.pauseCause !== null && cause === 'user';
    if (this.isPlaying() || overridesCall) this.pauseCause = cause;
    if (this.isPlaying()) this.emitInterruption('pause');
  }

  private endSystemInterruption(shouldResume: boolean): void {
    // iOS leaves the output stopped after an interruption.
    this.updateContext();
    if (shouldResume && this.pauseCause === 'system')
      this.emitInterruption('resume');
  }

  private handlePlaybackChange(): void {
    this.updateContext();
    const state = this.isPlaying() ? 'playing' : 'paused';
    void Notification.show({ title: NOTIFICATION_TITLE, state });
    void Notification.enableControl('pause', this.isPlaying());
    void Notification.enableControl('play', this.pauseCause !== null);
    if (Platform.OS !== 'ios') return;
    for (const control of UNUSED_IOS_CONTROLS) {
      void Notification.enableControl(control, false);
    }
  }

  private updateContext(): void {
    this.cancelSuspension?.();
    this.cancelSuspension = null;
    if (this.isPlaying() || AppState.currentState !== 'background') {
      if (this.context.state !== 'running') void this.context.resume();
    } else {
      this.cancelSuspension = startAudioClockTimer(
        this.context,
        SUSPEND_DELAY_MS,
        () => this.suspendContext(),
      );
    }
  }

  private suspendContext(): void {
    // Playback can start while the suspension is pending, so check again afterwards.
    void this.context.suspend().then(() => this.updateContext());
    // Paused playback keeps both: Android reports the end of a call only to the holder of the focus.
    if (this.pauseCause !== null) return;
    setAudioFocus(false);
    void Notification.hide();
  }
}
