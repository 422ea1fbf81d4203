import { expect, it } from 'vitest';
import { createTestMixer } from '../../../dev/native-audio-host/createTestMixer';
import { measureMaxStep } from '../../../dev/native-audio-host/signals';

/** Plays constants for which the left output is half of deck A's gain, and the right half of deck B's. */
async function playBothDecks(position) {
  const setup = createTestMixer();
  const [constant, silence] = [
    Float32Array.of(0.625, 0.625),
    new Float32Array(2),
  ];
  setup.playLoop(setup.channelA.stemInputs.vocal, constant, silence);
  setup.playLoop(setup.channelB.stemInputs.vocal, silence, constant);
  const { crossfader } = setup.mixer;
  crossfader.setPosition(position);
  await setup.host.advance(48_000);
  return { ...setup, crossfader };
}

function getFinalGains(output) {
  return output.map(channel => Number((2 * channel.at(-1)).toFixed(2)));
}

it.each([
  [-1, [1, 0]],
  [-0.5, [1, 0.71]],
  [0, [1, 1]],
  [0.5, [0.71, 1]],
  [1, [0, 1]],
])(
  'at position %f gives the decks the gains %j',
  async (position, expectedGains) => {
    const { host } = await playBothDecks(position);
    expect(getFinalGains(await host.render(128))).toEqual(expectedGains);
  },
);

it('moves linearly between the frames of a ramp while the JS thread is stalled', async () => {
  const { host, crossfader } = await playBothDecks(-1);
  crossfader.rampToPosition(1, 2 * 48_000, 6 * 48_000);

  const readings = Array.from({ length: 5 }, () => {
    const gains = getFinalGains(host.renderStalled(48_000));
    return [crossfader.getPosition(), ...gains];
  });

  expect(readings).toEqual([
    [-1, 1, 0],
    [-0.5, 1, 0.71],
    [0, 1, 1],
    [0.5, 0.71, 1],
    [1, 0, 1],
  ]);
  expect(crossfader.isRamping()).toBe(false);
});

it('stays where a ramp is cancelled', async () => {
  const { host, crossfader } = await playBothDecks(-1);
  crossfader.rampToPosition(1, 48_000, 112_000);
  await host.advance(16_000);
  crossfader.cancelRamp();
  expect(getFinalGains(await host.render(64_000))).toEqual([1, 0.71]);
});

it('never starts a ramp that is cancelled before its first frame', async () => {
  const { host, crossfader } = await playBothDecks(-1);
  crossfader.rampToPosition(1, 64_000, 80_000);
  crossfader.cancelRamp();
  expect(getFinalGains(await host.render(48_000))).toEqual([1, 0]);
});

it('does not click when a ramp is replaced and then taken over by hand', async () => {
  const { crossfader, renderActions } = await playBothDecks(1);
  const output = await renderActions(5000, [
    () => crossfader.rampToPosition(-1, 0, 100_000),
    () => crossfader.rampToPosition(-1, 0, 120_000),
    () => {
      crossfader.cancelRamp();
      crossfader.setPosition(0.5);
    },
  ]);
  expect(measureMaxStep(output)).toBeLessThan(0.001);
});

it('ends on the frame of a replacing ramp', async () => {
  const { host, crossfader } = await playBothDecks(-1);
  crossfader.rampToPosition(1, 48_000, 480_000);
  await host.advance(16_000);
  crossfader.rampToPosition(1, 48_000, 96_000);
  expect(getFinalGains(await host.render(32_000))).toEqual([0, 1]);
});
