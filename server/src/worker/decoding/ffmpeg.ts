import { resolve } from 'node:path';
import { execa } from 'execa';

/** ffmpeg demuxer names. */
export const UPLOAD_FORMATS = ['mp3', 'm4a', 'wav', 'aiff', 'flac'];
export const FFMPEG_BASE_ARGUMENTS = ['-nostdin', '-loglevel', 'error'];

export async function assertFfmpegAvailable(): Promise<void> {
  const { failed, stdout } = await execa('ffmpeg', ['-encoders'], {
    reject: false,
  });
  if (failed) {
    throw new Error(
      'ffmpeg was not found on PATH. Install it, for example with "apt install ffmpeg" or "brew install ffmpeg".',
    );
  }
  if (!stdout.includes('libopus')) {
    throw new Error(
      'The ffmpeg on PATH was built without the libopus encoder.',
    );
  }
}

/** The prefix stops ffmpeg from reading a leading dash as an option, or a colon as a protocol. */
export function formatFfmpegPath(path: string): string {
  return `file:${resolve(path)}`;
}

/** The whitelists exclude playlists and every other format that opens a second file or a URL. */
export function getRestrictedInputArguments(
  path: string,
  formats: readonly string[],
): string[] {
  return [
    FFMPEG_BASE_ARGUMENTS,
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', formats.join(',')],
    ['-threads', '1'],
    ['-i', formatFfmpegPath(path)],
  ].flat();
}
