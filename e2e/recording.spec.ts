import { execFileSync } from 'node:child_process';
import {
  expectValue,
  fillField,
  getButton,
  getControl,
  getHeading,
  getText,
  PORTRAIT_VIEWPORT,
  pressButton,
  tapControl,
} from './support/app';
import { openConsole } from './support/console';
import { expect, test } from './support/test';
import { expectAudibleTones, findAudibleTones } from './support/tones';

const RECORDED_STEMS = ['drums', 'bass', 'melody'];

/** Records at least `durationSec` of a track without its vocal, and opens the Recordings screen. */
async function recordMix(page, durationSec) {
  await openConsole(page, { A: {} });
  await tapControl(page, 'Deck A vocal');
  await tapControl(page, 'Play deck A');
  await tapControl(page, 'Record');
  await expect
    .poll(async () =>
      Number(
        (await getControl(page, 'Stop recording').innerText()).split(':')[1],
      ),
    )
    .toBeGreaterThanOrEqual(durationSec);
  await tapControl(page, 'Pause deck A');
  await tapControl(page, 'Stop recording');
  await pressButton(page, 'Open');
  await page.setViewportSize(PORTRAIT_VIEWPORT);
}

function decodeMono(path) {
  const bytes = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    path,
    '-t',
    '2',
    '-ac',
    '1',
    '-f',
    'f32le',
    '-',
  ]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

test('a recording holds the mix, both when played and when shared', async ({
  page,
}) => {
  await recordMix(page, 4);

  await Promise.all([
    expectAudibleTones(page, RECORDED_STEMS),
    pressButton(page, 'Play Mix 1'),
  ]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share'),
  ]);
  expect(download.suggestedFilename()).toBe('Mix 1.wav');
  expect(findAudibleTones(decodeMono(await download.path()))).toEqual(
    RECORDED_STEMS,
  );
});

test('a recording can be renamed and deleted', async ({ page }) => {
  await recordMix(page, 1);

  await pressButton(page, 'Rename Mix 1');
  await fillField(page, 'Name', '  ');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Enter a name')).toBeVisible();
  await fillField(page, 'Name', ' Été (микс) ');
  // A tap outside the dialog must not discard the text.
  await page.touchscreen.tap(4, 4);
  await pressButton(page, 'Save');
  await expectValue(page, 'Position in Été (микс)', /^0:00 of/);

  await pressButton(page, 'Delete Été (микс)');
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getHeading(page, 'No recordings yet')).toBeVisible();
});
