import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import {
  computeSnrDb,
  decodePackage,
  decodeSegment,
  findPeak,
  synthesizeSine,
} from '../../../test/support/signals.js';
import { manifestSchema } from '../../models/manifest.js';
import { mapStems, STEM_NAMES } from '../../models/stems.js';
import { createStereoPcm, sliceStereoPcm } from '../pcm.js';
import { StemPackager } from './StemPackager.js';

const HEADROOM_GAIN = 0.708;
/** A delay of one frame would leave a 2 kHz tone with 12 dB. */
const MIN_OPUS_SNR_DB = 20;

afterEach(() => vi.unstubAllEnvs());

function createSilentStems(durationSec) {
  return mapStems(() => createStereoPcm(Math.round(durationSec * 44100)));
}

function createToneStems(gains, durationSec) {
  return mapStems(stem => {
    const samples = synthesizeSine(1000, gains[stem] ?? 0, durationSec);
    return [samples, samples];
  });
}

async function packageStems(stems, chunkFrameCount = 30_011) {
  const directory = createTemporaryDirectory();
  const packager = new StemPackager(directory);
  for (let frame = 0; frame < stems.vocal[0].length; frame += chunkFrameCount) {
    await packager.write(
      mapStems(stem =>
        sliceStereoPcm(stems[stem], frame, frame + chunkFrameCount),
      ),
    );
  }
  return { directory, ...(await packager.finish()) };
}

it('delivers each channel of each stem at 48 kHz, 3 dB down and in phase', async () => {
  const frequenciesHz = {
    vocal: [883, 1201],
    drums: [2003, 1499],
    bass: [61, 83],
    melody: [441, 557],
  };
  const { directory } = await packageStems(
    mapStems(stem =>
      frequenciesHz[stem].map(hz => synthesizeSine(hz, 0.5, 4.5)),
    ),
  );

  const decoded = await decodePackage(directory);

  for (const stem of STEM_NAMES) {
    for (const [channel, hz] of frequenciesHz[stem].entries()) {
      const expected = synthesizeSine(hz, 0.5 * HEADROOM_GAIN, 4.5, 48000);
      expect(computeSnrDb(expected, decoded[stem][channel])).toBeGreaterThan(
        MIN_OPUS_SNR_DB,
      );
    }
  }
});

it('keeps segments aligned across ffmpeg processes', async () => {
  const stems = createSilentStems(63);
  stems.drums[0][61 * 44100] = 1;
  const { directory, manifest } = await packageStems(stems, Infinity);

  const samples = await decodeSegment(
    path.join(directory, manifest.segments[30].fileName),
  );

  // The vocal block, the drums' leading guard, then one second.
  expect(findPeak(samples).frame / 2).toBe(99_840 + 1920 + 48_000);
});

it.each([
  [0.01, 480, 1],
  [2, 96_000, 1],
  [2.01, 96_480, 2],
  [2.04, 97_920, 2],
])(
  'packages %f s as %i frames in %i segments of full length',
  async (durationSec, frameCount, segmentCount) => {
    const { directory, manifest } = await packageStems(
      createSilentStems(durationSec),
    );

    const lastSegment = await decodeSegment(
      path.join(directory, manifest.segments.at(-1).fileName),
    );

    expect(manifest.frameCount).toBe(frameCount);
    expect(manifest.segments).toHaveLength(segmentCount);
    expect(lastSegment.length / 2).toBe(4 * (1920 + 96_000 + 1920));
  },
);

it('writes a manifest with the size and hash of every other file', async () => {
  const { directory } = await packageStems(createToneStems({ bass: 0.5 }, 3));
  const readEntry = fileName => readFile(path.join(directory, fileName));
  const fileNames = (await readdir(directory)).filter(
    name => name !== 'manifest.json',
  );
  const expected = await Promise.all(
    fileNames.sort().map(async fileName => {
      const content = await readEntry(fileName);
      return {
        fileName,
        byteCount: content.length,
        sha256: hash('sha256', content),
      };
    }),
  );

  const manifest = manifestSchema.parse(
    JSON.parse(await readEntry('manifest.json')),
  );

  expect([manifest.peaks, ...manifest.segments]).toEqual(expected);
});

it('stores the peak of each stem for every 5 ms', async () => {
  const stems = createSilentStems(3);
  stems.drums[1][2.5 * 44100] = -0.5;
  stems.melody[0][2.5 * 44100 + 220] = 2;
  const { directory } = await packageStems(stems);

  const expected = Buffer.alloc(3 * 200 * 4);
  expected.set(
    [0, Math.round(255 * 0.5 * HEADROOM_GAIN), 0, 255],
    2.5 * 200 * 4,
  );
  expect(await readFile(path.join(directory, 'peaks.bin'))).toEqual(expected);
});

it.each([
  ['a -20 LUFS mixture', { vocal: 0.05, bass: 0.05 }, 9],
  ['a 0 LUFS mixture', { drums: 1 }, -11],
  ['a very quiet mixture', { vocal: 0.001 }, 12],
  ['silence', {}, 0],
])('sets the loudness gain of %s', async (_, gains, expectedGainDb) => {
  const { manifest } = await packageStems(createToneStems(gains, 1));

  expect(manifest.loudnessGainDb).toBeCloseTo(expectedGainDb, 1);
});

it("limits the loudness gain so that the mixture's peak stays at full scale", async () => {
  const stems = createToneStems({ vocal: 0.05 }, 1);
  stems.drums[0][0] = 0.5;
  stems.bass[0][0] = 0.5;

  const { manifest } = await packageStems(stems);

  expect(manifest.loudnessGainDb).toBeCloseTo(3, 1);
});

it('reports stem levels relative to the loudest stem', async () => {
  const { stemLevels } = await packageStems(
    createToneStems({ drums: 0.5, bass: 0.25, melody: 0.125 }, 1),
  );

  expect(stemLevels).toEqual({ vocal: 0, drums: 1, bass: 0.5, melody: 0.25 });
});

it('rejects when a background encoder fails', async () => {
  vi.stubEnv('PATH', createTemporaryDirectory());

  await expect(packageStems(createSilentStems(33))).rejects.toThrow('ffmpeg');
});
