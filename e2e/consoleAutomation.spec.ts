import {
  expectValue,
  getButton,
  getControl,
  pressButton,
  tapControl,
} from './support/app';
import { getDrawnPositionsMs, openConsole } from './support/console';
import { expect, test } from './support/test';
import { expectAudibleTones } from './support/tones';

test('MIX syncs deck B, starts it at its mark on a bar, and crossfades over eight bars', async ({
  page,
}) => {
  const barLengthAMs = 2000;
  const barLengthBMs = 240_000 / 126;
  const marks = [{ name: 'drop', positionMs: Math.round(2 * barLengthBMs) }];
  await openConsole(page, { A: { bpm: 120 }, B: { bpm: 126, marks } });
  await tapControl(page, 'Play deck A');

  await tapControl(page, 'Mix');

  await expect(page.getByLabel(/^Deck B key .* 120\.0 BPM$/)).toBeVisible();
  await expect(async () => {
    const [[positionAMs, positionBMs], crossfaderPct] = await Promise.all([
      getDrawnPositionsMs(page),
      getControl(page, 'Crossfader').getAttribute('aria-valuenow'),
    ]);
    const elapsedBars = positionBMs / barLengthBMs - 2;
    const offsetBars = elapsedBars - positionAMs / barLengthAMs;
    expect(elapsedBars).toBeGreaterThan(2);
    expect(Math.abs(offsetBars - Math.round(offsetBars))).toBeLessThan(0.005);
    expect(Math.abs(crossfaderPct / 100 - elapsedBars / 8)).toBeLessThan(0.03);
  }).toPass({ intervals: [250], timeout: 30_000 });
  await expectValue(page, 'Crossfader', '100% towards B');
  await expect(getButton(page, 'Play deck A')).toBeVisible();
});

test('touching the crossfader cancels MIX', async ({ page }) => {
  await openConsole(page, { A: {}, B: {} });
  await tapControl(page, 'Play deck A');
  await tapControl(page, 'Mix');
  await expect(getControl(page, 'Mix')).toBeChecked();

  await tapControl(page, 'Crossfader');

  await expect(getControl(page, 'Mix')).not.toBeChecked();
  await expect(getButton(page, 'Pause deck A')).toBeVisible();
});

test("MASHUP leaves only deck A's vocal and deck B's instruments audible", async ({
  page,
}) => {
  // SYNC slows deck A, which separates its tones from deck B's.
  const rateA = 100 / 120;
  const tonesHz = {
    vocalA: 880 * rateA,
    drumsA: 1760 * rateA,
    bassA: 110 * rateA,
    melodyA: 440 * rateA,
    vocalB: 880,
    drumsB: 1760,
    bassB: 110,
    melodyB: 440,
  };
  await openConsole(page, {
    A: { bpm: 120, isVocal: true },
    B: { bpm: 100, isVocal: false },
  });
  await tapControl(page, 'Play deck B');

  await tapControl(page, 'Mashup');

  await expectAudibleTones(page, ['vocalA', 'drumsB', 'bassB', 'melodyB'], {
    tonesHz,
  });
  await expectValue(page, 'Deck A drums level', '0%');
  await expectValue(page, 'Deck B vocal level', '0%');
});

test('MASHUP of two vocal tracks in clashing keys offers a vocal and then a key shift', async ({
  page,
}) => {
  await openConsole(page, { A: { key: '8A' }, B: { key: '3A' } });

  await tapControl(page, 'Mashup');
  await expect(page.getByRole('alert')).toContainText(
    'Load an instrumental on one deck',
  );
  await pressButton(page, "Use A's vocal");
  await pressButton(page, 'Shift the vocal +1');

  await expect(getButton(page, 'Deck A key 3A, 120.0 BPM')).toBeVisible();
  const tonesHz = { original: 880, semitoneUp: 932.33 };
  await expectAudibleTones(page, ['semitoneUp'], { tonesHz });
});
