import { signInToNewAccount } from './support/account';
import {
  expectValue,
  fillField,
  getButton,
  getControl,
  getHeading,
  getText,
  pressButton,
  setOutcomes,
} from './support/app';
import { getTrackRow, selectTab } from './support/library';
import { expect, test } from './support/test';
import { measureOutputPeak } from './support/tones';
import { createTouchscreen } from './support/touchscreen';

const MARKS = [
  { name: 'drop', positionMs: 4000 },
  { name: 'intro', positionMs: 0 },
];

async function signInWithTrack(page, fields) {
  const { sendRequest, trackIds } = await signInToNewAccount(page, {
    tracks: [{ title: 'Demo', bpm: 120, marks: MARKS, ...fields }],
  });
  return {
    fetchTrack: () => sendRequest('GET', `/tracks/${trackIds[0]}`),
  };
}

async function openTrackPrep(page) {
  await selectTab(page, 'My Tracks');
  await getTrackRow(page, 'Demo').click();
  await expect(getButton(page, 'Play')).toBeEnabled();
}

async function submitDialog(page, fields) {
  for (const [label, text] of Object.entries(fields))
    await fillField(page, label, text);
  await pressButton(page, 'Done');
}

test('a mark added at 1:04 and named "big drop" remains after a restart', async ({
  page,
}) => {
  await signInWithTrack(page, { durationMs: 80_000 });
  await openTrackPrep(page);
  const overview = getControl(page, 'Track overview');
  const { width } = await overview.boundingBox();

  await overview.tap({ position: { x: (64.5 / 80) * width, y: 20 } });
  await pressButton(page, 'Add mark');
  await submitDialog(page, { Name: 'big drop' });
  await pressButton(page, 'Save');
  await expect(getTrackRow(page, 'Demo')).toBeVisible();
  await page.reload();
  await openTrackPrep(page);

  await expect(getButton(page, 'Go to big drop, 1:04')).toBeVisible();
});

test('a 140 BPM track with a grid of 93.3 is corrected by tapping', async ({
  page,
}) => {
  const { fetchTrack } = await signInWithTrack(page, {
    bpm: 140,
    isGridConfident: false,
  });
  await openTrackPrep(page);
  await pressButton(page, 'Edit tempo, 140.00 BPM');
  await submitDialog(page, { BPM: '933' });
  await expect(
    getText(page, 'Enter a tempo from 20 to 400 BPM.'),
  ).toBeVisible();
  await submitDialog(page, { BPM: '93,3' });
  await pressButton(page, 'Save');
  await expect.poll(fetchTrack).toMatchObject({ bpm: 93.3 });

  await openTrackPrep(page);
  await pressButton(page, 'Edit tempo, 93.30 BPM');
  const startTimeMs = Date.now();
  for (const offsetMs of [0, 429, 857, 1286]) {
    await page.clock.setFixedTime(startTimeMs + offsetMs);
    await pressButton(page, 'Tap the beat');
  }
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect.poll(fetchTrack).toMatchObject({ bpm: 140 });
});

test('a doubtful grid is checked with the metronome, and a held nudge repeats', async ({
  page,
}) => {
  await signInWithTrack(page, { isGridConfident: false, durationMs: 80_000 });
  await openTrackPrep(page);
  const touchControl = await createTouchscreen(page);

  await pressButton(page, 'Listen');
  await expect(page.getByRole('switch', { name: 'Metronome' })).toBeChecked();
  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);
  const finger = await touchControl('Move grid 10 ms later');

  await expect(getButton(page, /moved \+([3-9]|\d\d+)0 ms/)).toBeVisible();
  await finger.release();
});

test('marks are dragged on a pinched waveform, reordered and deleted down to one', async ({
  page,
}) => {
  await signInWithTrack(page);
  await openTrackPrep(page);
  const touchControl = await createTouchscreen(page);
  async function dragControl(label, deltaX, deltaY) {
    const finger = await touchControl(label);
    for (const fraction of [0.05, 0.45, 0.5])
      await finger.moveBy(deltaX * fraction, deltaY * fraction);
    await finger.release();
  }

  // A beat is 40 pt wide at the default zoom.
  await dragControl('Position of drop', 82, 0);
  await expectValue(page, 'Position of drop', '0:05.00');

  const fingers = [
    await touchControl('Playhead', -150, 40),
    await touchControl('Playhead', 150, 40),
  ];
  for (let stepIndex = 0; stepIndex < 6; stepIndex++) {
    await fingers[0].moveBy(20, 0);
    await fingers[1].moveBy(-20, 0);
  }
  for (const finger of fingers) await finger.release();
  await expect(getControl(page, 'Position of intro')).toBeInViewport();

  await dragControl('Order of intro', 0, -50);
  await expect(
    getButton(page, 'Go to intro, 0:00, MIX starts here'),
  ).toBeVisible();
  await pressButton(page, 'Delete intro');
  await expect(getButton(page, 'Delete drop')).toBeDisabled();
});

test('leaving asks first, and keeps or discards the edits', async ({
  page,
}) => {
  await signInWithTrack(page, { key: '8A', isVocal: true });
  await openTrackPrep(page);
  await pressButton(page, 'Halve BPM');
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Discard your changes?')).toBeVisible();
  await pressButton(page, 'Discard');

  await openTrackPrep(page);
  await pressButton(page, 'Title Demo');
  await submitDialog(page, { Title: ' Été (микс) ' });
  await pressButton(page, 'Edit key, 8A');
  await page.getByRole('radio', { name: '11B, A major' }).click();
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Instrumental' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(getTrackRow(page, 'Été (микс)')).toHaveAccessibleName(
    /120 BPM, 11B, Instrumental/,
  );
});

test('a track that is not downloaded opens after a reconnect', async ({
  page,
}) => {
  await signInWithTrack(page);
  await selectTab(page, 'My Tracks');
  await expect(getTrackRow(page, 'Demo')).toBeVisible();
  await setOutcomes(page, { network: 'offline' });

  await getTrackRow(page, 'Demo').click();
  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await setOutcomes(page, { network: 'succeed' });

  await expect(page.getByRole('timer')).toHaveText('0:04.00');
});
