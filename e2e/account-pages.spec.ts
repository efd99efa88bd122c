import { followMailLink, openSignInPage, submitForm } from '@/e2e/support/account-pages';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

test('verifies an email through the mailed link', async ({ page }) => {
  const user = await registerUser('Sam');

  await followMailLink(page, user.email, 'Confirm email');
  await submitForm(page, 'Confirm email');

  await expect(page.getByRole('heading')).toHaveText('Email confirmed');
  expect((await user.apiClient.getAccount()).emailVerified).toBe(true);
});

test('resets a password through the mailed link', async ({ page }) => {
  const { email } = await registerUser('Sam');
  await openSignInPage(page);

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await submitForm(page, 'Send reset link', { Email: email });
  await followMailLink(page, email, 'Set a new password');
  await submitForm(page, 'Save password', { 'New password': 'orchard grass at dusk' });

  await expect(page.getByRole('heading')).toHaveText('Password changed');
});

test('unmasks the password', async ({ page }) => {
  await openSignInPage(page);

  await page.getByRole('button', { name: 'Show' }).click();

  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');
});

test('focuses the first invalid field', async ({ page }) => {
  await openSignInPage(page);

  await submitForm(page, 'Sign in', { Email: 'sam@example.com' });

  await expect(page.getByLabel('Password')).toBeFocused();
});
