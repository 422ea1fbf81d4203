import { signInToNewAccount } from './support/account';
import { getButton, getHeading, getText, pressButton } from './support/app';
import {
  createMp3File,
  expectTrackStatus,
  getJobCard,
  getTrackRow,
  importFile,
  selectTab,
} from './support/library';
import { expect, test } from './support/test';

test('a 3-minute mp3 becomes a ready track with four stems, and usage reads 1/3', async ({
  page,
}) => {
  const title = 'Été 50% #2 (микс)';
  const account = await signInToNewAccount(page, { hasCatalog: true });
  await account.sendRequest('POST', '/dev/jobs/hold-next');

  await importFile(page, createMp3File(`${title}.mp3`, 180));
  await expect(getJobCard(page, title)).toContainText(
    /120 BPM.*8A.*Separating 50%/,
  );
  await account.sendRequest('POST', '/dev/jobs/release');

  await expect(getText(page, '1/3')).toBeVisible();
  await pressButton(page, 'Back');
  await expectTrackStatus(page, title, 'Ready');
  await expect(getTrackRow(page, title).getByTestId('stem-level')).toHaveCount(
    4,
  );
});

test('with the quota used, Import opens the Store and creates no job', async ({
  page,
}) => {
  const account = await signInToNewAccount(page, { freeSeparationsUsed: 3 });

  await pressButton(page, 'Import');

  await expect(getHeading(page, 'Store')).toBeVisible();
  await expect(
    getText(page, 'You have used your 3 free separations'),
  ).toBeVisible();
  expect(await account.sendRequest('GET', '/jobs')).toEqual({ jobs: [] });
});

test('a refused file shows its reason and uses no quota', async ({ page }) => {
  const account = await signInToNewAccount(page);

  await importFile(page, {
    name: 'notes.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('not audio'),
  });
  await expect(getJobCard(page, 'notes.mp3')).toContainText('Unsupported file');
  await importFile(
    page,
    createMp3File('set.mp3', 16 * 60),
    'Choose another song',
  );
  await expect(getText(page, 'longer than 15 minutes')).toBeVisible();

  await expect(getButton(page, 'Retry')).toHaveCount(0);
  expect(await account.sendRequest('GET', '/me')).toMatchObject({
    freeSeparationsUsed: 0,
  });
});

test('a failed separation is not counted, and Retry finishes it', async ({
  page,
}) => {
  const account = await signInToNewAccount(page);
  await account.sendRequest('POST', '/dev/jobs/fail-next');
  await importFile(page, createMp3File('Demo.mp3', 10));
  await expect(getJobCard(page, 'Demo')).toContainText('could not be finished');
  await expect(getText(page, '0/3')).toBeVisible();

  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Open Demo')).toBeVisible();
  await expect(getText(page, '1/3')).toBeVisible();
});

test('a failed import can be retried after its job has left the job list', async ({
  page,
}) => {
  const account = await signInToNewAccount(page);
  await account.sendRequest('POST', '/dev/jobs/fail-next');
  await importFile(page, createMp3File('Demo.mp3', 10));
  await expect(getJobCard(page, 'Demo')).toContainText('could not be finished');
  await page.route('**/api/jobs', route =>
    route.fulfill({ json: { jobs: [] } }),
  );
  await page.reload();
  await selectTab(page, 'My Tracks');
  await expectTrackStatus(page, 'Demo', 'Not separated');
  await page.unroute('**/api/jobs');

  await pressButton(page, 'Retry Demo');

  await expectTrackStatus(page, 'Demo', 'Ready');
});

test('an import that cannot be saved shows a message', async ({ page }) => {
  await signInToNewAccount(page);
  await page.evaluate(() => {
    window.previewServices.libraryStore.jobs.saveRecords = () => {
      throw new Error('ENOSPC');
    };
  });

  await importFile(page, createMp3File('Demo.mp3', 10));

  await expect(getText(page, 'Couldn’t save')).toBeVisible();
});

test('denied picker access is explained and leads back to the Library', async ({
  page,
}) => {
  await signInToNewAccount(page);
  await page.evaluate(() => {
    window.previewServices.filePicker.pickAudioFile = async () => ({
      status: 'denied',
    });
  });

  await pressButton(page, 'Import');
  await expect(getHeading(page, 'No access to your files')).toBeVisible();
  await pressButton(page, 'OK');

  await expect(getHeading(page, 'Library')).toBeVisible();
});
