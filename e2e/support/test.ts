import { type BrowserContext, expect, test as baseTest } from '@playwright/test';

import { PREVIEW_URL } from '@/e2e/support/environment';
import { TestHousehold } from '@/e2e/support/household';
import { Phone } from '@/e2e/support/phone';
import { registerUser, type TestUser } from '@/e2e/support/users';

interface PhoneOptions {
  /** Installs `page.clock` at this time. The clock keeps running. */
  now?: Date | number;
  /** A deep link, such as `/join?code=ABCD2345`. */
  path?: string;
  timezoneId?: string;
  beforeLaunch?: (phone: Phone) => Promise<unknown>;
}

interface Fixtures {
  /** An empty household named Burrow, owned by Alex. */
  household: TestHousehold;
  /** Launches the app signed in as `user`, or signed out for null. */
  openPhone: (user: TestUser | null, options?: PhoneOptions) => Promise<Phone>;
}

function buildStorageState({ userId, token }: TestUser) {
  const localStorage = [{ name: 'credentials', value: JSON.stringify({ userId, token }) }];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  household: async ({}, provideFixture) => {
    await provideFixture(await TestHousehold.createHousehold(await registerUser('Alex')));
  },

  openPhone: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (user, { now, path, beforeLaunch, ...contextOptions } = {}) => {
      const storageState = user ? buildStorageState(user) : undefined;
      const context = await browser.newContext({ ...contextOptions, storageState });
      contexts.push(context);
      // Metro's sockets would reload the page whenever a source file changes.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});
      if (now !== undefined) await context.clock.install({ time: now });

      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await beforeLaunch?.(phone);
      await phone.launchApp(path);
      // Injected credentials have no cached account, so Sign in shows until the first sync.
      if (user) await expect(phone.getButton('Sign in')).toBeHidden();
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
