import {
  expectValue,
  getControl,
  pressButton,
  tapControl,
} from './support/app';
import { openConsole } from './support/console';
import { expect, test } from './support/test';
import { expectAudibleTones } from './support/tones';
import { createTouchscreen } from './support/touchscreen';

const ALL_STEMS = ['vocal', 'drums', 'bass', 'melody'];

test('a tap mutes the drums of one deck, and a second tap restores them', async ({
  page,
}) => {
  const tonesHz = { drumsA: 1760, drumsB: (1760 * 120) / 126 };
  await openConsole(page, { A: { bpm: 120 }, B: { bpm: 126 } });
  await tapControl(page, 'Play deck A');
  await tapControl(page, 'Deck B sync');
  await tapControl(page, 'Play deck B');

  await tapControl(page, 'Deck A drums');
  await expectAudibleTones(page, ['drumsB'], { tonesHz });

  await tapControl(page, 'Deck A drums');
  await expectAudibleTones(page, ['drumsA', 'drumsB'], { tonesHz });
});

test('a held pad solos its stem, and a release or cancellation restores the mutes', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  const touchControl = await createTouchscreen(page);
  await tapControl(page, 'Play deck A');
  await tapControl(page, 'Deck A vocal');

  for (const ending of ['release', 'cancel']) {
    const finger = await touchControl('Deck A bass');
    await expectAudibleTones(page, ['bass']);

    await finger[ending]();
    await expectAudibleTones(page, ['drums', 'bass', 'melody']);
  }
});

test('one finger rests, one holds echo and one drags the crossfader', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  const touchControl = await createTouchscreen(page);
  await tapControl(page, 'FX · Kit');

  const restingFinger = await touchControl('Deck A tempo');
  const echoFinger = await touchControl('echo effect');
  const faderFinger = await touchControl('Crossfader');
  await faderFinger.moveBy(150, 0);
  await expectValue(page, 'Crossfader', '100% towards B');
  await expect(getControl(page, 'echo effect')).toBeChecked();

  await echoFinger.release();
  await expect(getControl(page, 'echo effect')).not.toBeChecked();
  await faderFinger.moveBy(-300, 0);
  await restingFinger.moveBy(0, -100);
  await expectValue(page, 'Crossfader', '100% towards A');
  await expectValue(page, 'Deck A tempo', '+8.0%');
});

test('a kill removes its band and flags the EQ tab', async ({ page }) => {
  await openConsole(page, { A: {} });
  await tapControl(page, 'Play deck A');
  await tapControl(page, 'EQ');

  await tapControl(page, 'Deck A low kill');

  await expectAudibleTones(page, ['vocal', 'drums', 'melody']);
  await expect(getControl(page, 'EQ, in use')).toBeVisible();
});

test('split cue plays a faded-out deck only on the headphone channel', async ({
  page,
}) => {
  await openConsole(page, { A: {} });
  const touchControl = await createTouchscreen(page);
  const finger = await touchControl('Crossfader');
  await finger.moveBy(150, 0);
  await finger.release();
  await pressButton(page, 'More');
  await page.getByRole('switch', { name: 'Split cue' }).click();
  await getControl(page, 'Close').click({ position: { x: 20, y: 200 } });

  await tapControl(page, 'Deck A headphones');
  await tapControl(page, 'Play deck A');

  await expectAudibleTones(page, ALL_STEMS, { channelIndex: 1 });
  await expectAudibleTones(page, [], { channelIndex: 0 });
});
