import { execFileSync } from 'node:child_process';
import { linkSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Manifest } from '../../../src/api/generated/types.gen';
import type { PcmBuffer } from '../../../src/audio/graph/nodes';
import type { PlayableTrack } from '../../../src/models/PlayableTrack';
import { encodeWav } from '../../native-audio-host/signals';
import { type FixtureOptions, FixtureTrack } from './FixtureTrack';

/** A package reader for fixture tracks, whose segments are either FLAC files or computed on demand. */
export class FixtureLibrary {
  /** Every segment that the engine has asked to decode, in order. */
  readonly decodedFileNames: string[] = [];
  private readonly fixtures = new Map<string, FixtureTrack>();
  private readonly directories = new Map<string, string>();
  private decodeBarrier = Promise.resolve();

  constructor(
    private readonly decodeNativeFile: (fileUri: string) => Promise<PcmBuffer>,
  ) {}

  addTrack(options: FixtureOptions = {}): PlayableTrack {
    const fixture = new FixtureTrack(`track-${this.fixtures.size}`, options);
    this.fixtures.set(fixture.track.id, fixture);
    return fixture.track;
  }

  /** Adds a track for the native decoder. After `uniqueSegmentCount` segments, the files repeat. */
  addFlacTrack(
    options: FixtureOptions,
    uniqueSegmentCount = Infinity,
  ): PlayableTrack {
    const track = this.addTrack(options);
    const fixture = this.getFixture(track.id);
    this.directories.set(
      track.id,
      mkdtempSync(path.join(tmpdir(), 'splitwax-segments-')),
    );
    fixture.manifest.segments.forEach((_, index) => {
      const filePath = this.getSegmentPath(track.id, index);
      if (index >= uniqueSegmentCount) {
        linkSync(
          this.getSegmentPath(track.id, index % uniqueSegmentCount),
          filePath,
        );
        return;
      }
      const input = encodeWav(fixture.renderSegment(index));
      execFileSync(
        'ffmpeg',
        ['-v', 'error', '-f', 'wav', '-i', 'pipe:0', filePath],
        { input },
      );
    });
    return track;
  }

  getSegmentPath(trackId: string, segmentIndex: number): string {
    const { fileName } =
      this.getFixture(trackId).manifest.segments[segmentIndex];
    return path.join(this.directories.get(trackId) ?? trackId, fileName);
  }

  /** Holds back computed segments until the returned function is called. */
  suspendDecoding(): () => void {
    let resumeDecoding = () => {};
    this.decodeBarrier = new Promise(resolve => (resumeDecoding = resolve));
    return resumeDecoding;
  }

  async readManifest(trackId: string): Promise<Manifest> {
    return this.getFixture(trackId).manifest;
  }

  getFileUri(trackId: string, fileName: string): string {
    const directory = this.directories.get(trackId);
    return directory
      ? pathToFileURL(path.join(directory, fileName)).href
      : `fixture://${trackId}/${fileName}`;
  }

  async decodeFile(fileUri: string): Promise<PcmBuffer> {
    const { protocol, host: trackId } = new URL(fileUri);
    const fileName = path.basename(fileUri);
    this.decodedFileNames.push(fileName);
    if (protocol === 'file:') return this.decodeNativeFile(fileUri);
    await this.decodeBarrier;
    const pcm = this.getFixture(trackId).renderSegment(
      Number.parseInt(fileName, 10),
    );
    return {
      length: pcm[0].length,
      numberOfChannels: pcm.length,
      getChannelData: index => pcm[index],
    };
  }

  removeFiles(): void {
    for (const directory of this.directories.values())
      rmSync(directory, { recursive: true });
  }

  private getFixture(trackId: string): FixtureTrack {
    const fixture = this.fixtures.get(trackId);
    if (!fixture) throw new Error(`No fixture has trackId ${trackId}`);
    return fixture;
  }
}
