import { execa } from 'execa';
import sharp from 'sharp';
import { ART_SIZE_PX } from '../../models/manifest.js';
import { getRestrictedInputArguments, UPLOAD_FORMATS } from './ffmpeg.js';

const MAX_IMAGE_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_IMAGE_PIXEL_COUNT = 8000 * 8000;

/** Returns the first embedded picture as a square JPEG. Rejects if there is none or it is malformed. */
export async function extractArt(path: string): Promise<Buffer> {
  const { stdout: image } = await execa(
    'ffmpeg',
    [
      getRestrictedInputArguments(path, UPLOAD_FORMATS),
      ['-map', '0:v:0', '-frames:v', '1', '-codec', 'copy'],
      ['-f', 'image2pipe', 'pipe:1'],
    ].flat(),
    {
      encoding: 'buffer',
      stripFinalNewline: false,
      maxBuffer: MAX_IMAGE_BYTE_COUNT,
    },
  );
  return sharp(image, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT })
    .autoOrient()
    .resize(ART_SIZE_PX, ART_SIZE_PX, { fit: 'cover' })
    .jpeg()
    .toBuffer();
}
