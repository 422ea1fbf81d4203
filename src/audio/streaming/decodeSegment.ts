import type { Manifest } from '../../api/generated/types.gen';
import { mapStems, STEM_NAMES, type StemRecord } from '../../models/stems';
import type { AudioBackend } from '../AudioBackend';
import type { StereoPcm } from '../graph/nodes';
import { getPcmView, getStereoPcm } from './PcmSource';

export type Segment = StemRecord<StereoPcm>;

/** Decodes a segment file into its four stems, without their guard frames. */
export async function decodeSegment(
  backend: AudioBackend,
  { segmentFrameCount, guardFrameCount }: Manifest,
  fileUri: string,
): Promise<Segment> {
  const buffer = await backend.decodeFile(fileUri);
  const framesPerStem = segmentFrameCount + 2 * guardFrameCount;
  const expectedFrameCount = STEM_NAMES.length * framesPerStem;
  if (buffer.length !== expectedFrameCount) {
    throw new RangeError(
      `${fileUri} must have ${expectedFrameCount} frames, got ${buffer.length}`,
    );
  }
  const pcm = getStereoPcm(buffer);
  return mapStems(stem =>
    getPcmView(
      pcm,
      STEM_NAMES.indexOf(stem) * framesPerStem + guardFrameCount,
      segmentFrameCount,
    ),
  );
}
