import { randomUUID } from 'node:crypto';
import {
  createAccount,
  signInToNewAccount,
  submitCredentials,
} from './support/account';
import {
  fillField,
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
} from './support/app';
import { expect, test } from './support/test';

async function getResetCode(account) {
  const mail = await account.sendRequest(
    'GET',
    `/dev/mail?email=${account.email}`,
  );
  return /\b\d{8}\b/.exec(mail.text)[0];
}

test('creating an account opens the Library', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Create account' }).click();

  await submitCredentials(page, {
    email: ` ${randomUUID()}@Splitwax.test `,
    password: 'correct horse',
  });

  await expect(getHeading(page, 'Library')).toBeVisible();
});

test('an invalid field shows its error inline', async ({ page }) => {
  await openApp(page);

  await submitCredentials(page, { email: 'dj', password: 'correct horse' });

  await expect(getText(page, 'Enter a valid e-mail address.')).toBeVisible();
});

test('a wrong password shows its error inline', async ({ page }) => {
  const { email } = await createAccount(page);
  await openApp(page);

  await submitCredentials(page, { email, password: 'wrong password' });

  await expect(getText(page, 'Wrong e-mail or password.')).toBeVisible();
});

test('an unanswered sign-in shows a spinner and times out', async ({
  page,
}) => {
  await page.route('**/auth/sign-in', () => {});
  await openApp(page);

  await submitCredentials(page, { email: 'dj@splitwax.test', password: 'any' });

  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect(getText(page, 'Needs connection')).toBeVisible();
});

test('platform sign-in opens the Library', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Continue with Apple');

  await expect(getHeading(page, 'Library')).toBeVisible();
});

test('a reset code typed with a space signs in', async ({ page }) => {
  const account = await createAccount(page);
  await openApp(page);
  await fillField(page, 'E-mail', account.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'New password', 'another password');
  const code = await getResetCode(account);

  await fillField(page, 'Code', `${code.slice(0, 4)} ${code.slice(4)}`);
  await pressButton(page, 'Save and sign in');

  await expect(getHeading(page, 'Library')).toBeVisible();
});

test('a revoked token is replaced from the Library', async ({ page }) => {
  const account = await signInToNewAccount(page);
  const { email } = account;
  await account.sendRequest('POST', '/auth/password-reset', { email });
  await account.sendRequest('POST', '/auth/password-reset/confirm', {
    email,
    code: await getResetCode(account),
    password: 'another password',
  });
  await page.reload();

  await pressButton(page, 'Sign in');
  await submitCredentials(page, { email, password: 'another password' });

  await expect(getHeading(page, 'Library')).toBeVisible();
  await expect(getText(page, 'You were signed out')).toHaveCount(0);
});

test('signing in again returns to Generate with its description', async ({
  page,
}) => {
  const account = await signInToNewAccount(page);
  await account.sendRequest('POST', '/auth/sign-out');
  await page.reload();
  await pressButton(page, 'Generate');
  await fillField(page, 'Description', 'Warm piano house');

  await pressButton(page, 'Sign in');
  await submitCredentials(page, account);

  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(
    'Warm piano house',
  );
});
