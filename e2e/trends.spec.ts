import type { Phone } from '@/e2e/support/phone';
import { expect, test } from '@/e2e/support/test';
import { addWeights, getPastInstant, getWeightChart, openTrends } from '@/e2e/support/trends';

async function logWeight(phone: Phone, grams: number) {
  await phone.pressButton('Log weight');
  await phone.fillField('Weight', String(grams));
  await phone.pressButton('Save for Clover');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('acceptance 2: 2000 g, then 1750 g 10 days later, shows two points and a 12.5% loss', async ({
  household,
  openPhone,
}) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner, { now: getPastInstant(10) });
  await logWeight(phone, 2000);
  await phone.page.clock.setSystemTime(getPastInstant(0));
  await phone.restartApp();
  await logWeight(phone, 1750);

  await openTrends(phone);

  await expect(getWeightChart(phone).locator('canvas')).toBeVisible();
  await expect(phone.getText(/^Down 12\.5% since .* · 2 weigh-ins$/)).toBeVisible();
  await expect(phone.getText('Rapid 12.5% loss in 10 days')).toBeVisible();
});

test('a loss of 2% a week raises the gradual-loss flag', async ({ household, openPhone }) => {
  const { id } = await household.addRabbit();
  await addWeights(household, id, { 35: 2000, 28: 1960, 21: 1920, 14: 1880, 7: 1840, 0: 1800 });
  const phone = await openPhone(household.owner);

  await phone.pressButton(/^Clover lost 10% in 35 days/);

  await expect(phone.getText('Gradual 10% loss in 35 days')).toBeVisible();
});

test('dragging across the chart selects the nearest weight', async ({ household, openPhone }) => {
  const { id } = await household.addRabbit();
  await addWeights(household, id, { 28: 1034, 15: 1040, 0: 1050 });
  const phone = await openPhone(household.owner);
  await openTrends(phone);
  const canvas = getWeightChart(phone).locator('canvas');

  await canvas.dragTo(canvas, { targetPosition: { x: 10, y: 70 }, steps: 5 });

  await expect(phone.getText('1,034 g')).toBeVisible();
});

test('the vet summary copied offline includes a pending log', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await phone.waitForSync();
  await phone.goOffline();
  await logWeight(phone, 1034);
  await openTrends(phone);

  await phone.pressButton('Copy vet summary');

  await expect(phone.getText('Vet summary copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain('1,034 g');
});
