import { signInToNewAccount } from './support/account';
import {
  fillField,
  getButton,
  getHeading,
  getText,
  LANDSCAPE_VIEWPORT,
  pressButton,
  setOutcomes,
} from './support/app';
import {
  expectTrackStatus,
  getTrackRow,
  searchLockedTrack,
} from './support/library';
import { expect, test } from './support/test';

async function openUnlockDialog(page) {
  const account = await signInToNewAccount(page, { hasCatalog: true });
  const { id, title } = await searchLockedTrack(page, account);
  await getTrackRow(page, title).click();
  const fetchTrack = () => account.sendRequest('GET', `/tracks/${id}`);
  return { title, fetchTrack };
}

test('watching the video to the end unlocks the track', async ({ page }) => {
  const { title } = await openUnlockDialog(page);

  await pressButton(page, 'Watch video');

  await expectTrackStatus(page, title, 'Ready');
});

test('closing the video early keeps the track locked', async ({ page }) => {
  const { fetchTrack } = await openUnlockDialog(page);

  await pressButton(page, 'Watch video');
  await pressButton(page, 'Close ad');

  await expect(getText(page, 'The video was closed early')).toBeVisible();
  expect((await fetchTrack()).locked).toBe(true);
});

test('a failed unlock request needs no second video, also after a restart', async ({
  page,
}) => {
  const { title } = await openUnlockDialog(page);
  await setOutcomes(page, { network: 'fail' });
  await pressButton(page, 'Watch video');
  await expect(getButton(page, 'Unlock')).toHaveAttribute('aria-busy', 'false');

  await setOutcomes(page, { network: 'succeed', ads: 'fail' });
  await page.reload();
  await fillField(page, 'Search', title);
  await getTrackRow(page, title).click();
  await pressButton(page, 'Unlock');

  await expect(getText(page, `You unlocked ${title}.`)).toBeVisible();
});

test('returning to the Library after 10 minutes shows an interstitial', async ({
  page,
}) => {
  await signInToNewAccount(page);
  await pressButton(page, 'Open console');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await pressButton(page, 'Library');

  await expect(getHeading(page, 'Test interstitial')).toBeVisible();
});
