import { expect, type Page } from '@playwright/test';

import { API_URL } from '@/e2e/support/environment';

const LAUNCH_TIMEOUT_MS = 120_000;

/** One installation of the app: a browser context with its own storage. */
export class Phone {
  private isOffline = false;

  constructor(readonly page: Page) {}

  async launchApp(path = '/') {
    await this.page.goto(path);
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Offline, the API stays unreachable while the preview's own files load. */
  async restartApp() {
    if (!this.isOffline) return this.launchApp();
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
    await this.goOnline();
    await this.launchApp();
    await this.goOffline();
    await this.page.unroute(`${API_URL}/**`);
  }

  async goOffline() {
    this.isOffline = true;
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    this.isOffline = false;
    await this.page.context().setOffline(false);
  }

  /** A string `name` must match the whole accessible name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that are mounted beneath the current one. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  chooseOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  fillField(label: string, text: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  waitForLocalFile(mediaKey: string) {
    const hasLocalFile = () =>
      this.page.evaluate(async (path) => Boolean(await caches.match(path)), `/${mediaKey}`);
    return expect.poll(hasLocalFile).toBe(true);
  }

  waitForSync() {
    return expect(this.page.getByLabel('Sync status: Synced')).toBeAttached();
  }
}
