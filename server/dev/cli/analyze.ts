import { basename } from 'node:path';
import { MixtureAnalyzer } from '../../src/worker/analysis/MixtureAnalyzer.js';
import { streamAudioFile } from '../../src/worker/decoding/decodeAudioFile.js';
import { UPLOAD_FORMATS } from '../../src/worker/decoding/ffmpeg.js';
import { readTags } from '../../src/worker/decoding/readTags.js';
import { SAMPLE_RATE } from '../../src/worker/pcm.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';

const FORMATS = [...UPLOAD_FORMATS, 'ogg'];

async function analyzeFile(path: string) {
  const analyzer = new MixtureAnalyzer();
  let frameCount = 0;
  for await (const chunk of streamAudioFile(path, { formats: FORMATS })) {
    analyzer.write(chunk);
    frameCount += chunk[0].length;
  }
  const { title, artist, art } = await readTags(path, basename(path));
  return {
    durationMs: Math.round((frameCount * 1000) / SAMPLE_RATE),
    title,
    artist,
    hasArt: art !== null,
    ...analyzer.finish(),
  };
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run analyze -- FILE...');
  process.exit(2);
}
for (const path of paths) {
  const result = await analyzeFile(resolveArgumentPath(path)).catch(
    (error: Error) => ({ error: error.message }),
  );
  console.log(JSON.stringify(result));
}
