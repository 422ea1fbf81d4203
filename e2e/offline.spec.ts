import { createAccount, signIn, signInToNewAccount } from './support/account';
import {
  getButton,
  getHeading,
  LANDSCAPE_VIEWPORT,
  pressButton,
  setOutcomes,
} from './support/app';
import {
  createMp3File,
  expectTrackStatus,
  getJobCard,
  importFile,
  refuseRequests,
  runTrackAction,
  selectTab,
} from './support/library';
import { expect, test } from './support/test';
import { measureOutputPeak } from './support/tones';

async function openInConsole(page, title) {
  await selectTab(page, 'My Tracks');
  await runTrackAction(page, title, 'Load on deck A');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
}

async function expectOneFinishedImport(page, account) {
  await selectTab(page, 'My Tracks');
  await expectTrackStatus(page, 'Demo', 'Ready');
  const { tracks } = await account.sendRequest('GET', '/tracks');
  expect(tracks.filter(track => track.source === 'imported')).toHaveLength(1);
  expect(await account.sendRequest('GET', '/me')).toMatchObject({
    freeSeparationsUsed: 1,
  });
}

test('without a server a restart still mixes and saves a mark, which later reaches a second device', async ({
  page,
  browser,
}) => {
  const account = await createAccount(page);
  const track = await account.sendRequest('POST', '/dev/tracks', {
    title: 'Demo',
    durationMs: 60_000,
    marks: [],
  });
  await signIn(page, account);
  await selectTab(page, 'My Tracks');
  await runTrackAction(page, 'Demo', 'Download');
  await expectTrackStatus(page, 'Demo', 'Ready');

  const acceptRequests = await refuseRequests(page);
  await page.reload();
  await openInConsole(page, 'Demo');
  await pressButton(page, 'Play deck A');
  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);
  await getButton(page, 'Deck A add mark').first().click();
  await expect(getButton(page, 'Deck A mark Mark 1')).toBeVisible();

  await acceptRequests();
  await expect
    .poll(
      async () =>
        (await account.sendRequest('GET', `/tracks/${track.id}`)).marks,
    )
    .toHaveLength(1);
  await page.close();
  const secondDevice = await browser.newPage();
  await signIn(secondDevice, account);
  await openInConsole(secondDevice, 'Demo');
  await expect(getButton(secondDevice, 'Deck A mark Mark 1')).toBeVisible();
  await secondDevice.close();
});

test('Import says that it needs a connection', async ({ page }) => {
  await signInToNewAccount(page, { hasCatalog: true });
  await expect(getHeading(page, 'House')).toBeVisible();
  await setOutcomes(page, { network: 'offline' });

  await pressButton(page, 'Import');

  await expect(
    page.getByRole('alert').filter({ hasText: 'Needs connection' }),
  ).toBeVisible();
});

test('an import whose upload loses its response finishes after a restart and counts once', async ({
  page,
}) => {
  const account = await signInToNewAccount(page, { hasCatalog: true });
  await page.evaluate(() => {
    const { fileStore } = window.previewServices;
    const { uploadFile } = fileStore;
    fileStore.uploadFile = upload =>
      uploadFile(upload).then(() =>
        Promise.reject(new Error('Connection lost')),
      );
  });
  await importFile(page, createMp3File('Demo.mp3', 10));
  await expect(getJobCard(page, 'Demo.mp3')).toContainText('Reconnecting');

  await page.reload();

  await expectOneFinishedImport(page, account);
});

test('an import that goes offline during separation finishes on reconnect and counts once', async ({
  page,
}) => {
  const account = await signInToNewAccount(page, { hasCatalog: true });
  await account.sendRequest('POST', '/dev/jobs/hold-next');
  await importFile(page, createMp3File('Demo.mp3', 10));
  await expect(getJobCard(page, 'Demo')).toContainText('Separating');
  await setOutcomes(page, { network: 'offline' });
  await expect(getJobCard(page, 'Demo')).toContainText('Needs connection');
  await account.sendRequest('POST', '/dev/jobs/release');

  await setOutcomes(page, { network: 'succeed' });

  await pressButton(page, 'Back');
  await expectOneFinishedImport(page, account);
});

test('an import whose download is cut off finishes after a restart and counts once', async ({
  page,
}) => {
  const account = await signInToNewAccount(page, { hasCatalog: true });
  const acceptRequests = await refuseRequests(page, /stems\/[^/]*3\.\w+$/);
  await importFile(page, createMp3File('Demo.mp3', 10));
  await expect(getJobCard(page, 'Demo')).toContainText('Reconnecting');
  await setOutcomes(page, { network: 'offline' });
  await acceptRequests();

  await page.reload();
  await expect(getHeading(page, 'Library')).toBeVisible();
  await setOutcomes(page, { network: 'succeed' });

  await expectOneFinishedImport(page, account);
});
