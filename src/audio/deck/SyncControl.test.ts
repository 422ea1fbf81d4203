import { expect, it } from 'vitest';
import { createHarness } from '../../../dev/testing/engine/createHarness';
import {
  findPulseIndexes,
  findPulses,
  measureBeatErrorFrames,
  measureSpacingErrorFrames,
} from '../../../dev/testing/engine/measurements';
import { createPulses } from '../../../dev/testing/engine/stemSignals';
import { getEffectiveBpm } from './DeckState';

/** The leader is on the left channel. The follower starts 200 ms after it, on the right. */
async function playDecks(leaderBpm = 124, followerBpm = 128) {
  const harness = createHarness();
  const leader = await harness.loadDeck('A', {
    bpm: leaderBpm,
    gridOffsetMs: 41,
    left: createPulses,
  });
  const follower = await harness.loadDeck('B', {
    bpm: followerBpm,
    right: createPulses,
  });
  leader.play();
  await harness.render(0.2);
  follower.play();
  await harness.render(0.1);
  return { harness, leader, follower };
}

async function playSyncedDecks(leaderBpm, followerBpm) {
  const decks = await playDecks(leaderBpm, followerBpm);
  decks.follower.toggleSync();
  return decks;
}

async function measurePhaseErrorFrames(harness) {
  await harness.render(0.04);
  const [left, right] = await harness.render(1);
  return measureBeatErrorFrames(right, left);
}

it("matches the tempo and puts the follower's beats on the leader's", async () => {
  const { harness, follower } = await playSyncedDecks();

  expect(getEffectiveBpm(follower.store.getState())).toBeCloseTo(124, 9);
  expect(await measurePhaseErrorFrames(harness)).toBeLessThan(1);
});

it('aligns to the nearest beat', async () => {
  const { harness } = await playSyncedDecks();

  const [left, right] = await harness.render(0.4);

  expect([findPulseIndexes(left), findPulseIndexes(right)]).toEqual([[1], [1]]);
});

it.each([
  [174, 90, 87],
  [87, 170, 174],
  [140, 110, 140],
])(
  'follows a leader at %i BPM from %i BPM at %i BPM',
  async (leaderBpm, followerBpm, expectedBpm) => {
    const { harness, follower } = await playSyncedDecks(leaderBpm, followerBpm);
    await harness.render(0.04);

    const [left, right] = await harness.render(1.5);

    expect(follower.store.getState().tempoPct).toBeCloseTo(
      (expectedBpm / followerBpm - 1) * 100,
      9,
    );
    const [slower, faster] =
      expectedBpm < leaderBpm ? [right, left] : [left, right];
    expect(measureBeatErrorFrames(slower, faster)).toBeLessThan(1);
  },
);

it("tracks the leader's tempo fader", async () => {
  const { harness, leader } = await playSyncedDecks();

  await harness.renderGesture(60, progress =>
    leader.setTempoPct(-8 * progress),
  );

  expect(await measurePhaseErrorFrames(harness)).toBeLessThan(1);
});

it('does not switch to half time while it tracks the leader', async () => {
  const { leader, follower } = await playSyncedDecks(140, 100);

  leader.setTempoPct(5);

  expect(getEffectiveBpm(follower.store.getState())).toBeCloseTo(147, 9);
});

it.each(['leader', 'follower'])(
  'regains phase after the %s seeks',
  async role => {
    const decks = await playSyncedDecks();

    decks[role].seek(33_333);

    expect(await measurePhaseErrorFrames(decks.harness)).toBeLessThan(1);
  },
);

it.each(['leader', 'follower'])(
  'regains phase after the %s is scratched',
  async role => {
    const decks = await playSyncedDecks();

    decks[role].beginScratch();
    await decks.harness.renderGesture(12, () => decks[role].moveScratch(3));
    decks[role].endScratch();

    expect(await measurePhaseErrorFrames(decks.harness)).toBeLessThan(1);
  },
);

it('starts a paused follower in phase', async () => {
  const { harness, follower } = await playSyncedDecks();
  follower.pause();
  await harness.render(0.15);

  follower.play();

  expect(await measurePhaseErrorFrames(harness)).toBeLessThan(1);
});

it("keeps the effective BPMs equal when the leader's grid is edited", async () => {
  const { harness, leader } = await playSyncedDecks();

  harness.engine.updateTrack({ ...leader.store.getState().track, bpm: 120 });
  await harness.render(0.04);
  const [, right] = await harness.render(1.5);

  expect(measureSpacingErrorFrames(findPulses(right), 24_000)).toBeLessThan(
    0.1,
  );
});

it('keeps the tempo and stops following when turned off', async () => {
  const { leader, follower } = await playSyncedDecks();

  follower.toggleSync();
  leader.setTempoPct(8);

  expect(getEffectiveBpm(follower.store.getState())).toBeCloseTo(124, 9);
});

it("turns off when the follower's tempo fader moves", async () => {
  const { follower } = await playSyncedDecks();

  follower.setTempoPct(2);

  expect(follower.store.getState()).toMatchObject({
    isSynced: false,
    tempoPct: 2,
  });
});

it('swaps the roles when it is turned on for the leader', async () => {
  const { leader, follower } = await playSyncedDecks();

  leader.toggleSync();
  follower.setTempoPct(0);

  expect(getEffectiveBpm(leader.store.getState())).toBeCloseTo(128, 9);
});

it("leaves the follower's tempo alone when another track replaces the leader", async () => {
  const { harness, follower } = await playSyncedDecks();

  await harness.loadDeck('A', { bpm: 100 });

  expect(getEffectiveBpm(follower.store.getState())).toBeCloseTo(124, 9);
});

it('reports that the other deck is empty', async () => {
  const deck = await createHarness().loadDeck('A');

  expect(deck.toggleSync()).toBe('otherDeckEmpty');
  expect(deck.store.getState().isSynced).toBe(false);
});

it('keeps the offset that a nudge has made', async () => {
  const { harness, follower } = await playSyncedDecks();

  follower.setNudge(0.5);
  await harness.render(0.4);
  follower.setNudge(0);

  // 4% of 0.4 s.
  expect(await measurePhaseErrorFrames(harness)).toBeCloseTo(768, 0);
});
