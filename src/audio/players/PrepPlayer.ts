import { createStore } from 'zustand/vanilla';
import type { BeatGrid } from '../../models/beatGrid';
import { convertDbToGain } from '../graph/decibels';
import type { GraphNode } from '../graph/nodes';
import { convertMsToFrames } from '../graph/time';
import { getCommandFrame } from '../transport/scheduling';
import {
  type TrackAccess,
  TransportLoader,
} from '../transport/TransportLoader';
import { MetronomeSource } from './MetronomeSource';
import { PreviewOutput } from './PreviewOutput';

interface PrepPlayerState {
  trackId: string | null;
  status: 'empty' | 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
  isMetronomeOn: boolean;
}

/** Plays a track while its grid and marks are edited. Playback controls do nothing unless it is ready. */
export class PrepPlayer {
  readonly store = createStore<PrepPlayerState>(() => ({
    trackId: null,
    status: 'empty',
    isPlaying: false,
    isMetronomeOn: false,
  }));
  private readonly output: PreviewOutput;
  private readonly loader: TransportLoader;
  private grid: BeatGrid | null = null;

  constructor(
    private readonly access: TrackAccess,
    previewInput: GraphNode,
  ) {
    this.output = new PreviewOutput(access.backend, previewInput);
    this.loader = new TransportLoader(access, {
      onTick: () => {
        if (this.isAtEnd()) this.pause();
      },
      onError: () =>
        this.store.setState({ status: 'failed', isPlaying: false }),
    });
  }

  /** Never rejects: a failure sets the status. */
  load(trackId: string): Promise<void> {
    this.store.setState({ trackId, status: 'loading', isPlaying: false });
    const getMetronomeGrid = () =>
      this.store.getState().isMetronomeOn ? this.grid : null;
    return this.loader.load(trackId, {
      configure: ({ loudnessGainDb }) => ({
        outputs: this.output.stemInputs,
        // The inverse gain keeps the click equally loud on every track.
        wrapSource: source =>
          new MetronomeSource(
            source,
            getMetronomeGrid,
            convertDbToGain(-loudnessGainDb),
          ),
      }),
      onReady: (_, { loudnessGainDb }) => {
        this.output.setLoudnessGainDb(loudnessGainDb);
        this.store.setState({ status: 'ready' });
      },
    });
  }

  unload(): void {
    this.loader.unload();
    this.store.setState({ trackId: null, status: 'empty', isPlaying: false });
  }

  getPositionMs(): number {
    return this.loader.getReadyTransport()?.getPositionMs() ?? 0;
  }

  /** At the end of the track, restarts from its beginning. */
  play(): void {
    if (!this.store.getState().isPlaying)
      this.startSpan(true, this.isAtEnd() ? 0 : undefined);
  }

  pause(): void {
    if (this.store.getState().isPlaying) this.startSpan(false);
  }

  seek(positionMs: number): void {
    this.startSpan(
      this.store.getState().isPlaying,
      convertMsToFrames(positionMs),
    );
  }

  /** Sets the grid that the metronome follows. */
  setGrid({ bpm, gridOffsetMs }: BeatGrid): void {
    this.grid = { bpm, gridOffsetMs };
    if (this.store.getState().isMetronomeOn) this.refreshAudio();
  }

  setMetronome(isMetronomeOn: boolean): void {
    this.store.setState({ isMetronomeOn });
    this.refreshAudio();
  }

  private isAtEnd(): boolean {
    return (
      this.loader
        .getReadyTransport()
        ?.isAtEnd(getCommandFrame(this.access.backend)) ?? false
    );
  }

  private refreshAudio(): void {
    this.loader
      .getReadyTransport()
      ?.refreshAudio(getCommandFrame(this.access.backend));
  }

  /** `trackFrame` defaults to the playhead's position. */
  private startSpan(isPlaying: boolean, trackFrame?: number): void {
    const transport = this.loader.getReadyTransport();
    if (!transport) return;
    const startFrame = getCommandFrame(this.access.backend);
    transport.insertSpan({
      motion: isPlaying ? 'playing' : 'stopped',
      startFrame,
      startTrackFrame: transport.clampTrackFrame(
        trackFrame ?? transport.timeline.getTrackFrame(startFrame),
      ),
      loop: null,
    });
    transport.update();
    this.store.setState({ isPlaying });
  }
}
