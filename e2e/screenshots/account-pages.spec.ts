import { randomUUID } from 'node:crypto';

import { followMailLink, openSignInPage, submitForm } from '@/e2e/support/account-pages';
import { captureScene } from '@/e2e/support/capture-scene';
import { API_URL } from '@/e2e/support/environment';
import { test } from '@/e2e/support/test';
import { PASSWORD, registerUser } from '@/e2e/support/users';

const PATHS_BY_SCENE = {
  'page-join': '/join/HAYS2345',
  'page-join-incomplete': '/join/HAYS',
  'page-open-app': `/today/${randomUUID()}`,
  'page-sign-in-invalid': '/auth/authorize',
  'page-reset-expired': '/auth/reset-password',
  'page-verification-expired': '/auth/verify-email',
};

test('sign-in and registration pages', async ({ page }) => {
  await openSignInPage(page);
  await captureScene(page, 'page-sign-in');
  await submitForm(page, 'Sign in', { Email: 'sam@example.com', Password: 'wrong password' });
  await captureScene(page, 'page-sign-in-error');

  await page.getByRole('link', { name: 'Create an account' }).click();
  await captureScene(page, 'page-register');
  await submitForm(page, 'Create account', { Email: 'sam@example', Password: 'hay' });
  await captureScene(page, 'page-register-errors');
});

test('password-reset pages', async ({ page }) => {
  const { email } = await registerUser('Sam');
  await openSignInPage(page);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await captureScene(page, 'page-reset-request');
  await submitForm(page, 'Send reset link', { Email: email });
  await captureScene(page, 'page-reset-sent');

  await followMailLink(page, email, 'Set a new password');
  await captureScene(page, 'page-reset-form');
  await submitForm(page, 'Save password', { 'New password': PASSWORD });
  await captureScene(page, 'page-reset-done');
});

test('verification pages', async ({ page }) => {
  const { email } = await registerUser('Sam');
  await followMailLink(page, email, 'Confirm email');
  await captureScene(page, 'page-verification');

  await page.context().clearCookies();
  await submitForm(page, 'Confirm email');
  await captureScene(page, 'page-verification-csrf-error');
  await submitForm(page, 'Confirm email');
  await captureScene(page, 'page-verification-done');
});

test('link pages', async ({ page }) => {
  for (const [sceneName, path] of Object.entries(PATHS_BY_SCENE)) {
    await page.goto(API_URL + path);
    await captureScene(page, sceneName);
  }
});
