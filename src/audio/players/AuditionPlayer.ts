import { createStore } from 'zustand/vanilla';
import type { Manifest, PackageFile } from '../../api/generated/types.gen';
import type { PlayableTrack } from '../../models/PlayableTrack';
import type { GraphNode } from '../graph/nodes';
import { convertMsToFrames } from '../graph/time';
import type { FrameRange } from '../streaming/PcmSource';
import { getSegmentIndexes } from '../streaming/SegmentCache';
import { getCommandFrame } from '../transport/scheduling';
import type { Transport } from '../transport/Transport';
import {
  type TrackAccess,
  TransportLoader,
} from '../transport/TransportLoader';
import { FADE_FRAMES } from '../transport/VoiceScheduler';
import { PreviewOutput } from './PreviewOutput';

const AUDITION_FRAMES = convertMsToFrames(30_000);

interface AuditionState {
  trackId: string | null;
  status: 'idle' | 'loading' | 'playing' | 'failed';
}

type MarkedTrack = Pick<PlayableTrack, 'marks'>;

function getAuditionRange(
  { marks }: MarkedTrack,
  { frameCount }: Manifest,
): FrameRange {
  const markFrame = Math.round(convertMsToFrames(marks[0]?.positionMs ?? 0));
  const startFrame = markFrame < frameCount - FADE_FRAMES ? markFrame : 0;
  return {
    startFrame,
    endFrame: Math.min(startFrame + AUDITION_FRAMES, frameCount),
  };
}

/** Returns the only segments that an audition of `track` reads, in playing order. */
export function getAuditionSegments(
  track: MarkedTrack,
  manifest: Manifest,
): PackageFile[] {
  const indexes = getSegmentIndexes(
    getAuditionRange(track, manifest),
    manifest.segmentFrameCount,
  );
  return indexes.map(index => manifest.segments[index]);
}

/** Plays 30 s of a track from its first mark, without touching the decks. */
export class AuditionPlayer {
  readonly store = createStore<AuditionState>(() => ({
    trackId: null,
    status: 'idle',
  }));
  private readonly output: PreviewOutput;
  private readonly loader: TransportLoader;

  constructor(
    private readonly access: TrackAccess,
    previewInput: GraphNode,
  ) {
    this.output = new PreviewOutput(access.backend, previewInput);
    this.loader = new TransportLoader(access, {
      onTick: transport => {
        if (transport.isAtEnd(access.backend.getCurrentFrame())) this.stop();
      },
      onError: () => this.store.setState({ status: 'failed' }),
    });
  }

  /** Never rejects: a failure sets the status. */
  play(track: PlayableTrack): Promise<void> {
    this.store.setState({ trackId: track.id, status: 'loading' });
    return this.loader.load(track.id, {
      configure: manifest => ({
        outputs: this.output.stemInputs,
        playableRange: getAuditionRange(track, manifest),
      }),
      onReady: (transport, manifest) => {
        this.store.setState({ status: 'playing' });
        this.output.setLoudnessGainDb(manifest.loudnessGainDb);
        this.playRange(transport);
      },
    });
  }

  stop(): void {
    this.loader.unload();
    this.store.setState({ trackId: null, status: 'idle' });
  }

  private playRange(transport: Transport): void {
    const range = transport.playableRange;
    const startFrame = getCommandFrame(this.access.backend);
    const stopFrame =
      startFrame + range.endFrame - range.startFrame - FADE_FRAMES;
    transport.insertSpan({
      motion: 'playing',
      startFrame,
      startTrackFrame: range.startFrame,
      loop: null,
    });
    transport.insertSpan({
      motion: 'stopped',
      startFrame: stopFrame,
      startTrackFrame: range.endFrame,
      loop: null,
    });
    transport.update();
  }
}
