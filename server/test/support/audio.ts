import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa, execaSync } from 'execa';
import { createTemporaryDirectory } from './files.js';

const SILENCE_ARGUMENTS = ['-f', 'lavfi', '-i', 'anullsrc=r=8000:cl=mono'];

/** Three seconds of silence. */
export const SHORT_WAV = Buffer.from(
  execaSync('ffmpeg', [...SILENCE_ARGUMENTS, '-t', '3', '-f', 'wav', '-'], {
    encoding: 'buffer',
  }).stdout,
);

/** Returns the content of a silent file in the format that the extension of `fileName` selects. */
export async function encodeSilence(
  fileName,
  durationSec,
  outputArguments = [],
) {
  const outputPath = path.join(createTemporaryDirectory(), fileName);
  await execa('ffmpeg', [
    ...SILENCE_ARGUMENTS,
    '-t',
    `${durationSec}`,
    ...outputArguments,
    outputPath,
  ]);
  return readFile(outputPath);
}
