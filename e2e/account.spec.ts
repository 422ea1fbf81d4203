import { signInToNewAccount, submitCredentials } from './support/account';
import { getButton, getText, pressButton } from './support/app';
import { expect, test } from './support/test';

async function openAccount(page, fields) {
  const account = await signInToNewAccount(page, fields);
  await pressButton(page, 'Account');
  return account;
}

async function deleteAccount(page) {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Your account was deleted.')).toBeVisible();
}

function countLocalItems(page, userId) {
  return page.evaluate(async id => {
    const { fileStore, keyValueStore } = window.previewServices;
    const files = await fileStore.listFiles(`accounts/${id}`);
    const keys = keyValueStore.getKeys().filter(key => key.includes(id));
    return files.length + keys.length;
  }, userId);
}

test('the light theme survives a restart', async ({ page }) => {
  await openAccount(page);
  await page.getByRole('radio', { name: 'Light' }).click();

  await page.reload();
  await pressButton(page, 'Account');

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('the credit history lists a purchase', async ({ page }) => {
  await openAccount(page, { credits: 12 });

  await pressButton(page, 'Credit history');

  await expect(getText(page, '+12')).toBeVisible();
});

test('signing out survives a restart', async ({ page }) => {
  await openAccount(page);
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page }) => {
  const account = await openAccount(page);
  await deleteAccount(page);

  await submitCredentials(page, account);

  await expect(getText(page, 'Wrong e-mail or password.')).toBeVisible();
});

test("deletion erases the account's data on the phone", async ({ page }) => {
  const { user } = await openAccount(page, { hasCatalog: true });
  await expect.poll(() => countLocalItems(page, user.id)).toBeGreaterThan(0);

  await deleteAccount(page);

  expect(await countLocalItems(page, user.id)).toBe(0);
});
