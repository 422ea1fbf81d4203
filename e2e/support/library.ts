import { execFileSync } from 'node:child_process';
import { fillField, getButton, pressButton } from './app';
import { expect } from './test';

/** The row's accessible name lists the title, artist, tempo, key, Vocal label and status. */
export function getTrackRow(page, title) {
  return page.getByRole('button', { name: `${title}, ` });
}

export async function expectTrackStatus(page, title, status) {
  await expect(getTrackRow(page, title)).toHaveAccessibleName(
    new RegExp(`, ${status}$`),
  );
}

export function getJobCard(page, title) {
  return page.getByRole('group', { name: title, exact: true });
}

export async function selectTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function runTrackAction(page, title, action) {
  await pressButton(page, `More for ${title}`);
  await getButton(page.getByRole('dialog'), action).click();
}

/** Returns an MP3 of a sine tone, as a file chooser takes it. */
export function createMp3File(name, durationSec) {
  const input = `sine=duration=${durationSec}:sample_rate=8000`;
  const buffer = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    input,
    '-b:a',
    '8k',
    '-f',
    'mp3',
    '-',
  ]);
  return { name, mimeType: 'audio/mpeg', buffer };
}

export async function importFile(page, file, buttonName = 'Import') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Filters the Crate to a locked track and returns that track. */
export async function searchLockedTrack(page, account) {
  const { tracks } = await account.sendRequest('GET', '/tracks');
  const lockedTrack = tracks.find(track => track.locked);
  await fillField(page, 'Search', lockedTrack.title);
  return lockedTrack;
}

/** Makes the matching API requests fail as they do without a server. Returns the function that ends this. */
export async function refuseRequests(page, urlPattern = '**/api/**') {
  const refuseRequest = route => route.abort('connectionrefused');
  await page.route(urlPattern, refuseRequest);
  return () => page.unroute(urlPattern, refuseRequest);
}
