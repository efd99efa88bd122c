import { captureScene } from '@/e2e/support/capture-scene';
import { expect, test } from '@/e2e/support/test';

test('startup failure', async ({ openPhone }) => {
  const phone = await openPhone(null, {
    beforeLaunch: ({ page }) => page.addInitScript(() => localStorage.setItem('credentials', '{')),
  });
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScene(phone.page, 'startup-failure');
});
