import { existsSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { expect, type Page } from '@playwright/test';

import { API_URL } from '@/e2e/support/environment';

/** The development server saves each recipient's latest mail here. */
const INBOX_DIRECTORY = 'build/inbox';

export async function openSignInPage(page: Page) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'hayloft-app',
    redirect_uri: 'hayloft://auth',
    code_challenge: 'c'.repeat(43),
    code_challenge_method: 'S256',
  });
  await page.goto(`${API_URL}/auth/authorize?${query}`);
}

/** Fills fields by label, presses the button and waits for the next page. */
export async function submitForm(
  page: Page,
  buttonName: string,
  fields: Record<string, string> = {},
) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.getByRole('button', { name: buttonName }).click();
  await page.waitForLoadState();
}

export async function followMailLink(page: Page, recipient: string, linkName: string) {
  const path = `${INBOX_DIRECTORY}/${recipient}.html`;
  await expect.poll(() => (existsSync(path) ? readFileSync(path, 'utf8') : '')).toContain(linkName);
  await page.goto(pathToFileURL(path).href);
  await page.getByRole('link', { name: linkName }).click();
  await page.waitForURL(`${API_URL}/**`);
}
