import { readdir } from 'node:fs/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import {
  computeSnrDb,
  decodePackage,
  findPeak,
  sumSignals,
  synthesizeFile,
  synthesizeFileWithArt,
  synthesizeSine,
} from '../../../test/support/signals.js';
import { MixtureAnalyzer } from '../analysis/MixtureAnalyzer.js';
import { concatenateStereoPcm } from '../pcm.js';
import { runSeparationTask } from './runSeparationTask.js';

const MP3_ENCODER_DELAY_MS = 1105 / 44.1;

// As with a real master, one stem peaks higher than the mixture and another cancels the excess.
vi.mock('./separateMixture.js', async () => {
  const { separateInChunks } = await import('./separateInChunks.js');
  const scalePcm = (pcm, gain) =>
    pcm.map(samples => samples.map(sample => gain * sample));
  const separateChunk = async chunk => ({
    vocal: scalePcm(chunk, 0),
    drums: scalePcm(chunk, 1.15),
    bass: scalePcm(chunk, 0),
  });
  return {
    separateMixture: mixture => separateInChunks({ separateChunk }, mixture),
  };
});

async function importFile(
  inputPath,
  outputDirectory = createTemporaryDirectory(),
) {
  const reports = [];
  const result = await runSeparationTask(
    {
      type: 'separate',
      inputPath,
      originalFileName: 'My Song.mp3',
      outputDirectory,
    },
    {
      reportProgress: (stage, progress) => reports.push({ stage, progress }),
      reportMetadata: metadata => reports.push({ metadata }),
    },
  );
  return { result, reports, outputDirectory };
}

it.each([
  ['with', '1', 1000],
  ['without', '0', 1000 + MP3_ENCODER_DELAY_MS],
])(
  'analyzes and delivers an MP3 %s a Xing header on one timeline',
  async (_, writeXing, expectedMs) => {
    const impulseAtOneSecond = 'aevalsrc=0.8*not(n-44100):d=2';
    const inputPath = await synthesizeFile('song.mp3', impulseAtOneSecond, [
      '-b:a',
      '320k',
      '-write_xing',
      writeXing,
    ]);
    const analyzerWrite = vi.spyOn(MixtureAnalyzer.prototype, 'write');
    onTestFinished(() => analyzerWrite.mockRestore());

    const { outputDirectory } = await importFile(inputPath);

    const [analyzed] = concatenateStereoPcm(analyzerWrite.mock.calls.flat());
    const [delivered] = (await decodePackage(outputDirectory)).drums;
    expect(findPeak(analyzed).frame / 44.1).toBeCloseTo(expectedMs, 1);
    expect(findPeak(delivered).frame / 48).toBeCloseTo(expectedMs, 1);
  },
);

it('delivers stems of a heavily limited master that sum to it and do not clip', async () => {
  const inputPath = await synthesizeFile(
    'loud.wav',
    'aevalsrc=tanh(4*sin(2*PI*110*t)):d=3:c=stereo',
  );
  const expected = synthesizeSine(110, 4, 3, 48000).map(
    sample => 0.708 * Math.tanh(sample),
  );

  const { outputDirectory } = await importFile(inputPath);

  const stems = Object.values(await decodePackage(outputDirectory)).map(
    ([left]) => left,
  );
  expect(computeSnrDb(expected, sumSignals(stems))).toBeGreaterThan(25);
  for (const samples of stems)
    expect(findPeak(samples).magnitude).toBeLessThan(1);
});

it('leaves only the package and the embedded art in the output directory', async () => {
  const { result, outputDirectory } = await importFile(
    await synthesizeFileWithArt('song.mp3', 'sine=d=3'),
  );

  expect(result).toMatchObject({
    title: 'My Song',
    durationMs: 3000,
    hasArt: true,
  });
  expect((await readdir(outputDirectory)).sort()).toEqual([
    'art.jpg',
    'manifest.json',
    'peaks.bin',
    'segment-0000.opus',
    'segment-0001.opus',
  ]);
});

it('reports the metadata before separation starts', async () => {
  const { reports } = await importFile(
    await synthesizeFile('song.wav', 'sine=d=1'),
  );

  expect(reports.slice(0, 4)).toMatchObject([
    { stage: 'decoding' },
    { stage: 'analyzing' },
    { metadata: { title: 'My Song', durationMs: 1000, hasArt: false } },
    { stage: 'rendering' },
  ]);
});

it('reports progress in proportion to the separated audio', async () => {
  const { reports } = await importFile(
    await synthesizeFile('song.wav', 'sine=d=14.04'),
  );

  const percentages = reports
    .filter(({ stage }) => stage)
    .map(({ progress }) => Math.floor(100 * progress));
  expect(percentages).toEqual([0, 1, 3, 50, 98, 98]);
});

it('imports silence as an instrumental with an unconfident grid', async () => {
  const { result } = await importFile(
    await synthesizeFile('silence.wav', 'aevalsrc=0:d=0.1'),
  );

  expect(result).toMatchObject({
    durationMs: 100,
    isVocal: false,
    isGridConfident: false,
    stemLevels: { vocal: 0, drums: 0, bass: 0, melody: 0 },
  });
});

it('leaves no file behind when the input is unsupported', async () => {
  const outputDirectory = createTemporaryDirectory();

  await expect(
    importFile(import.meta.filename, outputDirectory),
  ).rejects.toMatchObject({ code: 'unsupported_file' });
  expect(await readdir(outputDirectory)).toEqual([]);
});
