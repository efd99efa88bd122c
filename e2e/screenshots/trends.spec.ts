import { range } from 'es-toolkit';

import { captureScene } from '@/e2e/support/capture-scene';
import { captureReport } from '@/e2e/support/reports';
import { expect, test } from '@/e2e/support/test';
import { addWeights, getPastInstant, getWeightChart, openTrends } from '@/e2e/support/trends';
import { signInSeedUser } from '@/e2e/support/users';

test('trends with history', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await openTrends(phone);
  await captureScene(phone.page, 'trends');
  await captureReport(phone, 'vet-summary');
  await phone.chooseOption('90 days');
  await getWeightChart(phone).click();
  await captureScene(phone.page, 'trends-90-days');
  await phone.getButton('Previous day').last().click();
  await captureScene(phone.page, 'trends-appetite');
});

test('trends without history', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openTrends(phone);
  await captureScene(phone.page, 'trends-empty');
  await phone.pressButton('Add a weight');
  await phone.fillField('Weight', '1034');
  await phone.pressButton('Save for Clover');
  await expect(getWeightChart(phone)).toBeVisible();
  await captureScene(phone.page, 'trends-one-weight');
});

test('flags of several rabbits, in pounds and ounces', async ({ household, openPhone }) => {
  await household.owner.apiClient.updateAccount({ weightUnit: 'lbOz' });
  const { id } = await household.addRabbit('Sir Bartholomew Fluffington II');
  const weights = range(0, 365, 4).map((daysAgo) => [
    daysAgo,
    Math.round(Math.min(2400, 2080 + daysAgo * 5) + 15 * Math.sin(daysAgo / 9)),
  ]);
  await addWeights(household, id, Object.fromEntries(weights));
  const others = await Promise.all(
    ['Pepper', 'Maple', 'Hazel'].map((name) => household.addRabbit(name)),
  );
  for (const rabbit of others) await addWeights(household, rabbit.id, { 12: 800, 0: 910 });
  for (const rabbitId of [id, ...others.map((rabbit) => rabbit.id)]) {
    await household.addRecord('logs', {
      rabbitId,
      type: 'feeding',
      at: getPastInstant(2),
      data: {},
    });
  }

  const phone = await openPhone(household.owner);
  await expect(phone.getButton(/^Weight gain/)).toBeVisible();
  await captureScene(phone.page, 'trends-flags-today');
  await phone.openTab('Rabbits');
  await captureScene(phone.page, 'trends-flags-rabbits');
  await phone.openTab('Today');
  await phone.pressButton(/^No feeding logged/);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await captureScene(phone.page, 'trends-flags-sheet');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sir Bartholomew' }).click();
  await phone.chooseOption('365 days');
  await expect(phone.getText('92 weigh-ins')).toBeVisible();
  await captureScene(phone.page, 'trends-365-days');
});
