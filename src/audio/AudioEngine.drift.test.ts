import { expect, it, vi } from 'vitest';
import { createHarness } from '../../dev/testing/engine/createHarness';
import { LEAD_FRAMES } from '../../dev/testing/engine/EngineHarness';
import {
  findPulseIndexes,
  findPulses,
  measureBeatErrorFrames,
} from '../../dev/testing/engine/measurements';
import { createPulses } from '../../dev/testing/engine/stemSignals';

const LEADER_BPM = 123.37;
const TEN_MINUTES_FRAMES = 600 * 48_000;
// The requirement is 1 ms, or 48 frames. Rounding each deck's rate to float32 accounts for up to 2 frames.
const MAX_DRIFT_FRAMES = 5;

vi.setConfig({ testTimeout: 600_000 });

/** Starts a key-locked leader on the left channel, and a follower on the right that is synced to it. */
async function playSyncedDecks(leaderTempoPct, followerTempoPct) {
  const harness = createHarness();
  harness.bypassMixer();
  const leader = await harness.loadDeck('A', {
    durationMs: 900_000,
    bpm: LEADER_BPM,
    left: createPulses,
  });
  const follower = await harness.loadDeck('B', {
    durationMs: 900_000,
    bpm: (LEADER_BPM * (100 + leaderTempoPct)) / (100 + followerTempoPct),
    gridOffsetMs: 13,
    right: createPulses,
  });
  leader.setKeyLock(true);
  leader.setTempoPct(leaderTempoPct);
  leader.play();
  follower.toggleSync();
  follower.play();
  return { harness, follower };
}

async function renderAfterTenMinutes(harness) {
  await harness.host.advance(
    TEN_MINUTES_FRAMES - harness.backend.getCurrentFrame(),
  );
  return harness.render(2.2);
}

function expectNoDrift([left, right], leaderTempoPct) {
  const [{ frame, index }] = findPulses(left);
  const beatFrames = (60 * 48_000) / (LEADER_BPM * (1 + leaderTempoPct / 100));
  expect(
    Math.abs(TEN_MINUTES_FRAMES + frame - LEAD_FRAMES - index * beatFrames),
  ).toBeLessThan(MAX_DRIFT_FRAMES);
  expect(measureBeatErrorFrames(right, left)).toBeLessThan(MAX_DRIFT_FRAMES);
}

it('keeps a synced 4-bar loop, resized to 1 bar during bar 3, in phase with key lock at +8% for 10 minutes', async () => {
  const { harness, follower } = await playSyncedDecks(8, 3.1);
  follower.toggleLoop(4);
  await harness.render(4.4);

  follower.toggleLoop(1);
  const pcm = await renderAfterTenMinutes(harness);

  expect(new Set(findPulseIndexes(pcm[1]))).toEqual(new Set([0, 1, 2, 3]));
  expectNoDrift(pcm, 8);
});

it('keeps decks with key lock at -8% and +20% in phase for 10 minutes', async () => {
  const { harness, follower } = await playSyncedDecks(-8, 20);

  follower.setKeyLock(true);

  expectNoDrift(await renderAfterTenMinutes(harness), -8);
});
