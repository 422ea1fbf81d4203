import { createAccount, LANDSCAPE_VIEWPORT, pressButton, signIn } from './app';
import { getTrackRow, selectTab } from './library';
import { expect } from './test';

/** Downloading is most of a test's cost, so the tracks are short. */
const FIXTURE_DURATION_MS = 40_000;

export function getControl(page, label) {
  return page.getByLabel(label, { exact: true }).first();
}

/** Also taps a control that is disabled, as a finger can. */
export async function tapControl(page, label) {
  await getControl(page, label).tap({ force: true });
}

export async function expectValue(page, label, valueText) {
  await expect(getControl(page, label)).toHaveAttribute(
    'aria-valuetext',
    valueText,
  );
}

export async function loadDeck(page, deckId, title) {
  await pressButton(page, `Load deck ${deckId}`);
  await selectTab(page, 'My Tracks');
  await getTrackRow(page, title).click();
  await expect(
    page.getByRole('slider', { name: `Deck ${deckId} platter` }),
  ).toBeVisible();
}

/** Keeps the catalog's background download from competing with the audio for the processor. */
async function hideCatalog(page) {
  await page.route('**/api/tracks', async route => {
    const { tracks } = await (await route.fetch()).json();
    await route.fulfill({
      json: { tracks: tracks.filter(track => track.ownerId !== null) },
    });
  });
}

/** Opens the Console in a new account, with fixture tracks such as `{ A: { bpm: 124 } }` on its decks. */
export async function openConsole(
  page,
  trackFieldsByDeck = {},
  { hasHints = false } = {},
) {
  const decks = Object.entries(trackFieldsByDeck);
  const account = await createAccount(page);
  for (const [deckId, fields] of decks) {
    await account.sendRequest('POST', '/dev/tracks', {
      title: `Fixture ${deckId}`,
      durationMs: FIXTURE_DURATION_MS,
      ...fields,
    });
  }
  await hideCatalog(page);
  await signIn(page, account);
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
