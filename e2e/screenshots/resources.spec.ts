import { captureScene } from '@/e2e/support/capture-scene';
import { expect, test } from '@/e2e/support/test';

test('resources', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.openTab('Resources');
  await captureScene(phone.page, 'resources');

  await phone.pressButton(/^GI stasis/);
  await captureScene(phone.page, 'resources-article');
  await phone.fillField('Note', 'Ask about a recovery food to keep at home.');
  await expect(phone.getText(/^Saved$/)).toBeVisible();
  await captureScene(phone.page, 'resources-article-note');
  await phone.pressButton('Back');

  await phone.page.getByRole('searchbox').fill('lettuce');
  await captureScene(phone.page, 'resources-no-match');
  await phone.pressButton(/^Can my rabbit/);
  await captureScene(phone.page, 'resources-food-unlisted');
  await phone.page.getByRole('searchbox').fill('avocado');
  await captureScene(phone.page, 'resources-food-toxic');
  await phone.pressButton('Clear search');
  await phone.pressButton(/^Occasionally/);
  await captureScene(phone.page, 'resources-food-list');
});
