import { fillField, getHeading, openApp } from './app';
import { expect } from './test';

/** Creates an account on the server. Its `sendRequest` calls the API as that account. */
export async function createAccount(page, fields = {}) {
  const response = await page.request.post('/api/dev/users', { data: fields });
  const account = await response.json();
  async function sendRequest(method, path, data) {
    const result = await page.request.fetch(`/api${path}`, {
      method,
      data,
      headers: { Authorization: `Bearer ${account.token}` },
      failOnStatusCode: true,
    });
    return result.status() === 204 ? null : result.json();
  }
  return { ...account, sendRequest };
}

export async function submitCredentials(page, { email, password }) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await page.keyboard.press('Enter');
}

export async function signIn(page, account) {
  await openApp(page);
  await submitCredentials(page, account);
  await expect(getHeading(page, 'Library')).toBeVisible();
}

/** Saves the session as a sign-in does. It does so once, so that a sign-out survives a reload. */
async function seedSession(page, { token, user }) {
  await page.addInitScript(
    items => {
      if (localStorage.length === 0) Object.assign(localStorage, items);
    },
    {
      fakeKeychainToken: token,
      session: JSON.stringify({ state: { user }, version: 1 }),
    },
  );
}

async function hideCatalog(page) {
  await page.route('**/api/tracks', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.tracks &&= json.tracks.filter(track => track.ownerId !== null);
    await route.fulfill({ status: response.status(), json });
  });
}

/**
 * Opens the Library of a new account that owns a fixture track for each item of `tracks`.
 * The catalog is hidden unless `hasCatalog` is set, because the app downloads it in the background.
 */
export async function signInToNewAccount(
  page,
  { tracks = [], hasCatalog = false, ...userFields } = {},
) {
  const account = await createAccount(page, userFields);
  const trackIds = [];
  for (const fields of tracks) {
    const { id } = await account.sendRequest('POST', '/dev/tracks', {
      durationMs: 10_000,
      ...fields,
    });
    trackIds.push(id);
  }
  await seedSession(page, account);
  if (!hasCatalog) await hideCatalog(page);
  await openApp(page);
  await expect(getHeading(page, 'Library')).toBeVisible();
  return { ...account, trackIds };
}
