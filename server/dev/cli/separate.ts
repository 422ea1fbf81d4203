import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { STEM_NAMES } from '../../src/models/stems.js';
import { streamAudioFile } from '../../src/worker/decoding/decodeAudioFile.js';
import { probeAudioFile } from '../../src/worker/decoding/probeAudioFile.js';
import { separateMixture } from '../../src/worker/separation/separateMixture.js';
import { InvalidInputError } from '../../src/worker/task.js';
import { DEVELOPMENT_MODEL_SETTINGS } from '../modelPath.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { WavWriter } from './WavWriter.js';

async function separateFile(
  inputPath: string,
  outputDirectory: string,
): Promise<void> {
  await probeAudioFile(inputPath);
  await mkdir(outputDirectory, { recursive: true });
  const writers = await Promise.all(
    STEM_NAMES.map(stem =>
      WavWriter.open(join(outputDirectory, `${stem}.wav`)),
    ),
  );
  const stemStream = separateMixture(
    streamAudioFile(inputPath),
    DEVELOPMENT_MODEL_SETTINGS,
  );
  for await (const stems of stemStream) {
    await Promise.all(
      STEM_NAMES.map((stem, index) => writers[index].write(stems[stem])),
    );
  }
  await Promise.all(writers.map(writer => writer.close()));
}

const { positionals } = parseArgs({ allowPositionals: true });
if (positionals.length !== 2) {
  console.error('Usage: npm run separate -- FILE OUTPUT_DIRECTORY');
  process.exit(2);
}
const [path, directory] = positionals.map(resolveArgumentPath);
try {
  await separateFile(path, directory);
} catch (error) {
  if (!(error instanceof InvalidInputError)) throw error;
  console.error(`${path}: ${error.code}: ${error.message}`);
  process.exitCode = 1;
}
