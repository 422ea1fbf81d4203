import { z } from 'zod';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const ART_FILE_NAME = 'art.jpg';
/** Width and height of the art file. */
export const ART_SIZE_PX = 600;

const packageFileSchema = z
  .object({
    fileName: z.string().regex(/^[a-z0-9-]+\.[a-z0-9]+$/),
    byteCount: z.int().positive(),
    sha256: z.string().length(64),
  })
  .meta({ id: 'PackageFile' });

export const manifestSchema = z
  .object({
    version: z.literal(1),
    sampleRate: z.literal(48000),
    frameCount: z.int().positive(),
    segmentFrameCount: z.int().positive(),
    guardFrameCount: z.int().nonnegative(),
    loudnessGainDb: z.number().meta({
      description:
        'Gain that brings the sum of the decoded stems to -14 LUFS. It is at most 12 dB, and keeps the peak of that sum within full scale.',
    }),
    peaksPerSecond: z.int().positive(),
    peaks: packageFileSchema.describe(
      'One byte per stem and interval, interleaved as vocal, drums, bass, melody. A byte is the linear peak of the encoded stem; 255 is full scale.',
    ),
    segments: z.array(packageFileSchema).meta({
      description:
        'Each file is stereo and holds vocal, drums, bass and melody consecutively. Each stem is guardFrameCount + segmentFrameCount + guardFrameCount frames, zero-padded outside the track.',
    }),
  })
  .meta({ id: 'Manifest' });

export type PackageFile = z.infer<typeof packageFileSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
