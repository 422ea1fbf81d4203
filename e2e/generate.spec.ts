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
import { expectTrackStatus, getTrackRow } from './support/library';
import { expect, test } from './support/test';

const PROMPT = 'Warm piano house for a rooftop at sunset';

async function describeTrack(page, credits) {
  const account = await signInToNewAccount(page, { credits });
  await pressButton(page, 'Generate');
  await fillField(page, 'Description', PROMPT);
  return account;
}

async function expectBalance(page, credits) {
  await pressButton(page, 'Generate');
  await expect(getText(page, new RegExp(`^${credits} credits$`))).toBeVisible();
}

test('90 s at 128 BPM in 8A costs 10 of 12 credits and gives a track with art and four stems', async ({
  page,
}) => {
  const account = await describeTrack(page, 12);
  for (let bpm = 124; bpm < 128; bpm++)
    await pressButton(page, 'Increase tempo');
  const lengthSlider = getControl(page, 'Length');
  const { width } = await lengthSlider.boundingBox();
  await lengthSlider.tap({ position: { x: width * 0.27, y: 20 } });
  await expectValue(page, 'Length', '1:30');
  await page.getByRole('radio', { name: '8A, A minor' }).click();

  await getButton(page, 'Generate for 10 credits').dblclick();
  await expect(getButton(page, /^Open (?!console)/)).toBeVisible();
  await pressButton(page, 'Back');

  const { jobs } = await account.sendRequest('GET', '/jobs');
  expect(jobs).toMatchObject([
    {
      prompt: PROMPT,
      params: { bpm: 128, key: '8A', lengthSec: 90, isVocal: true },
    },
  ]);
  const { title } = await account.sendRequest(
    'GET',
    `/tracks/${jobs[0].trackId}`,
  );
  await expectTrackStatus(page, title, '128 BPM, 8A, Vocal, Ready');
  await expect(getTrackRow(page, title).getByTestId('stem-level')).toHaveCount(
    4,
  );
  await expect(getTrackRow(page, title).locator('img')).toHaveCount(1);
  await expectBalance(page, 2);
});

test('a failure on the server restores the balance to 12', async ({ page }) => {
  const account = await describeTrack(page, 12);
  await account.sendRequest('POST', '/dev/jobs/hold-next');
  await pressButton(page, 'Generate for 10 credits');
  await expect(getText(page, 'Generating 50%')).toBeVisible();
  expect(await account.sendRequest('GET', '/me')).toMatchObject({ credits: 2 });

  await account.sendRequest('POST', '/dev/jobs/release', {
    error: 'job_failed',
  });

  await expect(getButton(page, 'Retry for 10 credits')).toBeVisible();
  await pressButton(page, 'Back');
  await expectBalance(page, 12);
});

test('a track that costs more than the balance leads to the Store and keeps its description', async ({
  page,
}) => {
  await describeTrack(page, 12);

  await pressButton(page, 'Increase length');
  await expect(
    getText(page, 'This track costs 15 credits, and you have 12.'),
  ).toBeVisible();
  await pressButton(page, 'Get credits');
  await expect(getHeading(page, 'Store')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(
    PROMPT,
  );
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Discard your description?')).toBeVisible();
});

test('a short description or a missing connection creates no job', async ({
  page,
}) => {
  const account = await describeTrack(page, 12);

  await fillField(page, 'Description', '  house     ');
  await pressButton(page, 'Generate for 10 credits');
  await expect(
    getText(page, 'Describe the track in 10 to 300 characters.'),
  ).toBeVisible();
  await setOutcomes(page, { network: 'offline' });

  await expect(getText(page, 'Needs connection')).toBeVisible();
  await expect(getButton(page, 'Generate for 10 credits')).toBeDisabled();
  expect(await account.sendRequest('GET', '/jobs')).toEqual({ jobs: [] });
});
