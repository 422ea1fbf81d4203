import {
  expectValue,
  getButton,
  getControl,
  pressButton,
  tapControl,
} from './support/app';
import {
  getDrawnPositionMs,
  getDrawnPositionsMs,
  openConsole,
} from './support/console';
import { expect, test } from './support/test';
import { expectAudibleTones } from './support/tones';
import { createTouchscreen } from './support/touchscreen';

test("a mark starts its deck on the other deck's beat", async ({ page }) => {
  const beatLengthMs = 60_000 / 124;
  const marks = [{ name: 'big drop', positionMs: 20_000 }];
  await openConsole(page, { A: { bpm: 124 }, B: { bpm: 124, marks } });
  await tapControl(page, 'Play deck A');

  await tapControl(page, 'Deck B mark big drop');

  await expect(async () => {
    const [positionAMs, positionBMs] = await getDrawnPositionsMs(page);
    const offsetBeats = (positionBMs - positionAMs) / beatLengthMs;
    expect(positionBMs).toBeGreaterThan(Math.max(20_000, positionAMs));
    expect(Math.abs(offsetBeats - Math.round(offsetBeats))).toBeLessThan(0.01);
  }).toPass({ timeout: 30_000 });
});

test('the 4-bar loop repeats four bars from a beat', async ({ page }) => {
  const beatLengthMs = 60_000 / 174;
  await openConsole(page, { A: { bpm: 174 } });
  await tapControl(page, 'Deck A mark Drop');
  await tapControl(page, 'Loops');

  await tapControl(page, 'Deck A 4-bar loop');

  const [startMs, lengthMs] = await page
    .getByTestId('loop-region')
    .evaluate(({ style, parentElement }) =>
      [style.left, style.width].map(
        length =>
          (Number.parseFloat(length) / parentElement.offsetWidth) * 8000,
      ),
    );
  expect(startMs / beatLengthMs).toBeCloseTo(
    Math.round(startMs / beatLengthMs),
  );
  expect(lengthMs / beatLengthMs).toBeCloseTo(16);

  let maxPositionMs = 0;
  await expect(async () => {
    const positionMs = await getDrawnPositionMs(page);
    maxPositionMs = Math.max(maxPositionMs, positionMs);
    expect(maxPositionMs - positionMs).toBeGreaterThan(lengthMs / 2);
    expect(positionMs).toBeGreaterThan(startMs);
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('turning the platter by 30 degrees moves the track by 150 ms in either direction', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  const touchControl = await createTouchscreen(page);
  // The points are 60 from the centre, at twelve, one and two o'clock.
  const finger = await touchControl('Deck A platter', 0, -60);

  await finger.moveBy(30, 8);
  await expect.poll(() => getDrawnPositionMs(page)).toBeCloseTo(150, -1);
  await finger.moveBy(22, 22);
  await expect.poll(() => getDrawnPositionMs(page)).toBeCloseTo(300, -1);
  await finger.moveBy(-22, -22);
  await expect.poll(() => getDrawnPositionMs(page)).toBeCloseTo(150, -1);
});

test('turning the rim bends the pitch until it is released', async ({
  page,
}) => {
  const tonesHz = { original: 880, bent: 880 * 1.08 };
  await openConsole(page, { A: {} });
  const touchControl = await createTouchscreen(page);
  await tapControl(page, 'Play deck A');
  const finger = await touchControl('Deck A platter', 0, -84);

  await finger.moveBy(84, 84);
  await expectAudibleTones(page, ['bent'], { tonesHz });

  await finger.release();
  await expectAudibleTones(page, ['original'], { tonesHz });
});

test('dragging the waveform moves the track with the finger', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  const touchControl = await createTouchscreen(page);
  const { width } = await getControl(
    page,
    'Deck A beat alignment',
  ).boundingBox();
  const finger = await touchControl('Deck A beat alignment');
  await finger.moveBy(20, 0);

  await finger.moveBy(-width / 4, 0);

  await expect.poll(() => getDrawnPositionMs(page)).toBeCloseTo(2000, -1);
});

test('seeking into the last 30 seconds shows the end warning', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  const overview = getControl(page, 'Deck A position');
  const { width, height } = await overview.boundingBox();
  expect(height).toBe(44);

  await overview.tap({ position: { x: width * 0.31, y: 12 } });
  await expectValue(page, 'Deck A position', '0:12 of 0:40');
  await tapControl(page, 'Play deck A');

  await expect(
    page.getByRole('timer', { name: 'Deck A ends in' }),
  ).toBeVisible();
});

test('an unreadable segment stops the deck with a message, and Retry loads it again', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  await tapControl(page, 'Play deck A');
  const decodeFile = await page.evaluateHandle(() => {
    const { audioBackend } = window.previewServices;
    const original = audioBackend.decodeFile;
    audioBackend.decodeFile = () => Promise.reject(new Error('Invalid data'));
    return original;
  });

  await tapControl(page, 'Deck A position');
  await expect(page.getByRole('alert')).toContainText('Deck A stopped');

  await decodeFile.evaluate(original => {
    window.previewServices.audioBackend.decodeFile = original;
  });
  await pressButton(page, 'Retry deck A');
  await expect(getButton(page, 'Play deck A')).toBeEnabled();
});
