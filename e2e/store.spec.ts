import { signInToNewAccount } from './support/account';
import { getButton, getText, pressButton, setOutcomes } from './support/app';
import { expect, test } from './support/test';

const BUY_50_CREDITS = 'Buy 50 credits for $3.99';

async function openStore(page, outcomes = {}) {
  const account = await signInToNewAccount(page, { credits: 2 });
  await setOutcomes(page, outcomes);
  await pressButton(page, 'Account');
  await pressButton(page, 'Get Premium');
  return account;
}

test('a credit pack adds to the balance', async ({ page }) => {
  await openStore(page);

  await pressButton(page, BUY_50_CREDITS);

  await expect(getText(page, '52 credits')).toBeVisible();
});

test('Premium removes the separation limit', async ({ page }) => {
  await openStore(page);

  await pressButton(page, 'Subscribe for $6.99 a month');
  await expect(getText(page, 'Welcome to Premium.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getText(page, 'Unlimited')).toBeVisible();
});

for (const [billing, expectedMessage] of [
  ['cancel', 'Purchase cancelled'],
  ['fail', 'The purchase did not go through'],
  ['pending', 'Waiting for approval'],
]) {
  test(`the ${billing} outcome is explained`, async ({ page }) => {
    await openStore(page, { billing });

    await pressButton(page, BUY_50_CREDITS);

    await expect(getText(page, expectedMessage)).toBeVisible();
  });
}

test('an unavailable provider is explained', async ({ page }) => {
  await openStore(page, { billing: 'unavailable' });

  await expect(getText(page, 'Purchases are unavailable')).toBeVisible();
});

test('nothing can be bought offline', async ({ page }) => {
  await openStore(page);
  await expect(getButton(page, BUY_50_CREDITS)).toBeEnabled();

  await setOutcomes(page, { network: 'offline' });

  await expect(getText(page, 'Needs connection')).toBeVisible();
  await expect(getButton(page, BUY_50_CREDITS)).toBeDisabled();
});

test('a purchase that the server missed is credited after a restart', async ({
  page,
}) => {
  await openStore(page, { network: 'fail' });
  await pressButton(page, BUY_50_CREDITS);
  await expect(getText(page, 'Your purchase is saved')).toBeVisible();

  await setOutcomes(page, { network: 'succeed' });
  await page.reload();
  await pressButton(page, 'Account');

  await expect(getText(page, '52 credits')).toBeVisible();
});

test('restoring grants no credits twice', async ({ page }) => {
  const account = await openStore(page);
  await pressButton(page, BUY_50_CREDITS);

  await pressButton(page, 'Restore purchases');
  await expect(getText(page, 'Purchases restored.')).toBeVisible();

  expect((await account.sendRequest('GET', '/me')).credits).toBe(52);
});
