import { clamp } from 'react-native-reanimated';
import type { PrepPlayer } from '../../audio/players/PrepPlayer';

type Player = Pick<
  PrepPlayer,
  'store' | 'getPositionMs' | 'seek' | 'play' | 'pause'
>;

/** The motion after a drag. It follows a cubic ease-out. */
export interface Fling {
  targetMs: number;
  durationMs: number;
}

interface Scrub {
  positionMs: number;
  shouldResume: boolean;
  fling: (Fling & { startTimeMs: number }) | null;
}

function getRemainingFraction({ fling }: Scrub): number {
  return fling
    ? Math.max(1 - (Date.now() - fling.startTimeMs) / fling.durationMs, 0)
    : 1;
}

function getFlingDistanceMs({ fling, positionMs }: Scrub): number {
  return fling ? fling.targetMs - positionMs : 0;
}

/**
 * The playhead of Track Prep. A drag and its fling pause the player and seek it once, at the end,
 * so scrolling decodes no audio.
 */
export class Scrubber {
  private scrub: Scrub | null = null;
  /** The player reports `stalePositionMs` until the audio clock reaches the seek. */
  private pendingSeek: { positionMs: number; stalePositionMs: number } | null =
    null;

  constructor(
    private readonly player: Player,
    private readonly durationMs: number,
  ) {}

  getPositionMs(): number {
    const { scrub, pendingSeek } = this;
    if (scrub) {
      const progress = 1 - getRemainingFraction(scrub) ** 3;
      return scrub.positionMs + progress * getFlingDistanceMs(scrub);
    }
    const positionMs = this.player.getPositionMs();
    return positionMs === pendingSeek?.stalePositionMs
      ? pendingSeek.positionMs
      : positionMs;
  }

  /** Returns signed track milliseconds per real millisecond. */
  getRate(): number {
    const { scrub } = this;
    if (!scrub?.fling) return this.isPlaying() ? 1 : 0;
    const meanRate = getFlingDistanceMs(scrub) / scrub.fling.durationMs;
    return 3 * getRemainingFraction(scrub) ** 2 * meanRate;
  }

  /** Also ends a scrub, and resumes the playback that it paused. */
  seek(positionMs: number): void {
    this.pendingSeek = {
      positionMs: this.clampPosition(positionMs),
      stalePositionMs: this.player.getPositionMs(),
    };
    this.player.seek(this.pendingSeek.positionMs);
    // At the end of the track, `play` would restart it.
    if (this.scrub?.shouldResume && positionMs < this.durationMs) {
      this.player.play();
    }
    this.scrub = null;
  }

  togglePlay(): void {
    if (this.isPlaying()) return this.player.pause();
    this.endScrub();
    this.player.play();
  }

  /** Starts or continues a scrub, and stops a fling. */
  scrubTo(positionMs: number): void {
    this.scrub = {
      positionMs: this.clampPosition(positionMs),
      shouldResume: this.scrub?.shouldResume ?? this.isPlaying(),
      fling: null,
    };
    this.player.pause();
  }

  scrubBy(deltaMs: number): void {
    this.scrubTo(this.getPositionMs() + deltaMs);
  }

  startFling({ targetMs, durationMs }: Fling): void {
    if (!this.scrub) return;
    this.scrub.fling = {
      targetMs: this.clampPosition(targetMs),
      durationMs,
      startTimeMs: Date.now(),
    };
  }

  endScrub(): void {
    if (this.scrub) this.seek(this.getPositionMs());
  }

  /** Call it on every display frame. */
  handleFrame(): void {
    if (this.player.getPositionMs() !== this.pendingSeek?.stalePositionMs) {
      this.pendingSeek = null;
    }
    if (this.scrub && getRemainingFraction(this.scrub) === 0) this.endScrub();
  }

  private isPlaying(): boolean {
    return this.player.store.getState().isPlaying;
  }

  private clampPosition(positionMs: number): number {
    return clamp(positionMs, 0, this.durationMs);
  }
}
