import { describe, expect, it } from 'vitest';
import { measurePeak } from '../../../dev/native-audio-host/signals';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import { LEAD_FRAMES } from '../../../dev/testing/engine/EngineHarness';
import {
  findFirstSound,
  findPulseIndexes,
  measurePitchCents,
} from '../../../dev/testing/engine/measurements';
import { createPulses } from '../../../dev/testing/engine/stemSignals';

async function loadPlayer(options = {}) {
  const harness = createHarness();
  const player = harness.engine.prepPlayer;
  await player.load(harness.library.addTrack(options).id);
  return { harness, player };
}

it('plays from the position of a seek', async () => {
  const { harness, player } = await loadPlayer({ left: createPulses });

  player.seek(63_900);
  player.play();

  expect(findPulseIndexes((await harness.render(0.8))[0])).toEqual([128, 129]);
});

it('holds its position on pause', async () => {
  const { harness, player } = await loadPlayer({ left: createPulses });
  player.play();
  await harness.render(0.2);

  player.pause();

  expect(measurePeak((await harness.render(0.6))[0])).toBe(0);
  expect(player.getPositionMs()).toBe(200);
});

it('plays from the beginning after it has reached the end', async () => {
  const { harness, player } = await loadPlayer({
    durationMs: 800,
    gridOffsetMs: 100,
    left: createPulses,
  });
  player.play();
  await harness.render(1);

  player.play();

  expect(findPulseIndexes((await harness.render(0.3))[0])).toEqual([0]);
});

it('stops an audition when it starts', async () => {
  const { harness, player } = await loadPlayer();
  await harness.engine.audition.play(harness.library.addTrack());

  player.play();

  expect(harness.engine.audition.store.getState().status).toBe('idle');
});

describe('metronome', () => {
  async function playMetronome() {
    const { harness, player } = await loadPlayer();
    player.setGrid({ bpm: 120, gridOffsetMs: 100 });
    player.setMetronome(true);
    player.play();
    return { harness, player };
  }

  it('clicks on the beat, higher on a downbeat', async () => {
    const { harness } = await playMetronome();

    const [left] = await harness.render(1);

    // A click is a sine, whose first sample is 0.
    expect(findFirstSound(left)).toBe(LEAD_FRAMES + 4800 + 1);
    const [downbeatCents, beatCents] = [4800, 28_800].map(frame =>
      measurePitchCents(
        left.subarray(LEAD_FRAMES + frame, LEAD_FRAMES + frame + 480),
        1000,
      ),
    );
    expect(downbeatCents).toBeGreaterThan(beatCents + 100);
  });

  it('follows a grid that changes during playback', async () => {
    const { harness, player } = await playMetronome();
    await harness.render(0.4);

    player.setGrid({ bpm: 120, gridOffsetMs: 110 });
    const [left] = await harness.render(0.4);

    expect(findFirstSound(left)).toBe(LEAD_FRAMES + (610 - 400) * 48 + 1);
  });

  it('is silent when turned off', async () => {
    const { harness, player } = await playMetronome();
    await harness.render(0.4);

    player.setMetronome(false);

    expect(measurePeak((await harness.render(0.6))[0])).toBe(0);
  });
});
