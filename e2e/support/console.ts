import { signInToNewAccount } from './account';
import { LANDSCAPE_VIEWPORT, pressButton } from './app';
import { getTrackRow, selectTab } from './library';
import { expect } from './test';

/** Downloading is most of a test's cost, so the tracks are short. */
const FIXTURE_DURATION_MS = 40_000;

export async function loadDeck(page, deckId, title) {
  await pressButton(page, `Load deck ${deckId}`);
  await selectTab(page, 'My Tracks');
  await getTrackRow(page, title).click();
  await expect(
    page.getByRole('slider', { name: `Deck ${deckId} platter` }),
  ).toBeVisible();
}

/** Opens the Console in a new account, with fixture tracks such as `{ A: { bpm: 124 } }` on its decks. */
export async function openConsole(
  page,
  trackFieldsByDeck = {},
  { hasHints = false } = {},
) {
  const decks = Object.entries(trackFieldsByDeck);
  await signInToNewAccount(page, {
    tracks: decks.map(([deckId, fields]) => ({
      title: `Fixture ${deckId}`,
      durationMs: FIXTURE_DURATION_MS,
      ...fields,
    })),
  });
  await pressButton(page, 'Open console');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  for (const [deckId, { title = `Fixture ${deckId}` }] of decks)
    await loadDeck(page, deckId, title);
  if (decks.length > 0 && !hasHints) await pressButton(page, 'Hide tips');
}

/** Returns the track positions under the playhead line, deck A first, as drawn in one frame. */
export function getDrawnPositionsMs(page) {
  return page.getByTestId('waveform-scroller').evaluateAll(scrollers => {
    const visibleDurationMs = 8000;
    return scrollers.map(({ style, offsetWidth }) => {
      const { a: scaleX, e: translateX } = new DOMMatrix(style.transform);
      return (0.5 - translateX / scaleX / offsetWidth) * visibleDurationMs;
    });
  });
}

export async function getDrawnPositionMs(page) {
  const [positionMs] = await getDrawnPositionsMs(page);
  return positionMs;
}
