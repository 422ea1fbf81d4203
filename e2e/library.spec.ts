import { signInToNewAccount } from './support/account';
import {
  fillField,
  getButton,
  getHeading,
  getText,
  LANDSCAPE_VIEWPORT,
  pressButton,
} from './support/app';
import {
  expectTrackStatus,
  getTrackRow,
  runTrackAction,
  searchLockedTrack,
  selectTab,
} from './support/library';
import { expect, test } from './support/test';
import { measureOutputPeak } from './support/tones';

async function openOwnTracks(page, tracks, options) {
  const account = await signInToNewAccount(page, { tracks, ...options });
  await selectTab(page, 'My Tracks');
  return account;
}

function getTrackRows(container) {
  return container.getByRole('button', { name: / BPM, / });
}

test('a new account has an empty My Tracks with both ways to add a track', async ({
  page,
}) => {
  await openOwnTracks(page, [], { hasCatalog: true });

  await expect(getButton(page, 'Import a song')).toBeVisible();
  await expect(getButton(page, 'Generate a track')).toBeVisible();
  await expect(getTrackRows(page)).toHaveCount(0);
});

test('the list is sorted and searched', async ({ page }) => {
  await openOwnTracks(
    page,
    [
      { title: 'Harbour Lights', bpm: 90, key: '9A' },
      { title: 'Golden Hour', bpm: 124, key: '8A' },
    ],
    { hasCatalog: true },
  );

  await pressButton(page, 'Sort');
  await page.getByRole('radio', { name: 'BPM' }).click();
  await expect(getTrackRows(page)).toHaveText([
    /Harbour Lights/,
    /Golden Hour/,
  ]);

  await fillField(page, 'Search', 'goldan 8a');
  await expect(getTrackRows(page)).toHaveText([/Golden Hour/]);
});

test('a locked track can be auditioned', async ({ page }) => {
  const account = await signInToNewAccount(page, { hasCatalog: true });
  const { title } = await searchLockedTrack(page, account);

  await pressButton(page, `Play ${title}`);
  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);

  await pressButton(page, `Stop ${title}`);
  await expect.poll(() => measureOutputPeak(page)).toBeLessThan(0.0001);
});

test('a download is removed and restored', async ({ page }) => {
  await openOwnTracks(page, [{ title: 'Demo' }]);

  for (const [action, expectedStatus] of [
    ['Download', 'Ready'],
    ['Remove download', 'Not downloaded'],
    ['Download', 'Ready'],
  ]) {
    await runTrackAction(page, 'Demo', action);
    await expectTrackStatus(page, 'Demo', expectedStatus);
  }
});

test('a track is deleted only after confirmation', async ({ page }) => {
  const account = await openOwnTracks(page, [{ title: 'Demo' }]);

  await runTrackAction(page, 'Demo', 'Delete');
  await pressButton(page, 'Cancel');
  await runTrackAction(page, 'Demo', 'Delete');
  await pressButton(page, 'Delete');

  await expect(getHeading(page, 'No tracks yet')).toBeVisible();
  await expect
    .poll(async () =>
      (await account.sendRequest('GET', '/tracks')).tracks.map(
        track => track.title,
      ),
    )
    .not.toContain('Demo');
});

test('Load pair fills both decks, and the Library leads back to the playing Console', async ({
  page,
}) => {
  await signInToNewAccount(page, { hasCatalog: true });

  await pressButton(page, 'Load pair: House');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await expect(getButton(page, 'Deck A key 8A, 124.0 BPM')).toBeVisible();
  await expect(getButton(page, 'Deck B key 7A, 124.0 BPM')).toBeVisible();

  await pressButton(page, 'Play deck A');
  await pressButton(page, 'Library');
  await page.getByRole('button', { name: 'Back to console' }).click();
  await expect(getButton(page, 'Pause deck A')).toBeVisible();
});

test('Deck Load suggests what fits the other deck and offers to generate a match', async ({
  page,
}) => {
  await openOwnTracks(
    page,
    [
      { title: 'Fitting', bpm: 124, key: '9A' },
      { title: 'Clashing', bpm: 120, key: '2B' },
      { title: 'Current', bpm: 120, key: '8A', isVocal: true },
    ],
    { hasCatalog: true },
  );
  await runTrackAction(page, 'Current', 'Load on deck A');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await pressButton(page, 'Load deck B');
  await expect(getTrackRows(page.getByRole('dialog'))).toHaveText([
    /Fitting.*Tempo within 3% · Compatible key/,
    /Current/,
    /Clashing/,
  ]);

  await pressButton(page, 'Generate a match');
  await expect(getText(page, '120 BPM')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Instrumental' })).toBeChecked();
});

test('Deck Load asks before it replaces a playing track', async ({ page }) => {
  await openOwnTracks(page, [
    { title: 'Current', durationMs: 90_000 },
    { title: 'Next', bpm: 124, key: '9A' },
  ]);
  await runTrackAction(page, 'Current', 'Load on deck A');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await pressButton(page, 'Play deck A');

  await pressButton(page, 'Load deck A');
  await getTrackRow(page, 'Next').click();
  await expect(getHeading(page, 'Deck A is playing')).toBeVisible();
  await pressButton(page, 'Load anyway');

  await expect(getButton(page, 'Deck A key 9A, 124.0 BPM')).toBeVisible();
});
