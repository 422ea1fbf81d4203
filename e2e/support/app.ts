import { expect } from './test';

export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
export const PORTRAIT_VIEWPORT = { width: 390, height: 844 };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Skips the screens that stay mounted below the current one. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function openApp(page) {
  await page.goto('/app.html');
}

/** Sets development controls, such as `{ network: 'offline' }`. They survive a reload. */
export async function setOutcomes(page, outcomes) {
  await page.evaluate(
    state => window.previewServices.controlStore.setState(state),
    outcomes,
  );
}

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

export async function signInToNewAccount(page, fields) {
  const account = await createAccount(page, fields);
  await signIn(page, account);
  return account;
}
