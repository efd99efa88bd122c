import { DateTime } from 'luxon';

import { TIME_ZONE } from '@/e2e/support/environment';
import type { TestHousehold } from '@/e2e/support/household';
import type { Phone } from '@/e2e/support/phone';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect } from '@/e2e/support/test';

export function getPastInstant(daysAgo: number) {
  return DateTime.now().setZone(TIME_ZONE).minus({ days: daysAgo }).toJSDate();
}

export async function addWeights(
  household: TestHousehold,
  rabbitId: string,
  gramsByDaysAgo: Record<number, number>,
) {
  for (const [daysAgo, weightGrams] of Object.entries(gramsByDaysAgo)) {
    const at = getPastInstant(Number(daysAgo));
    await household.addRecord('logs', { rabbitId, type: 'weight', at, data: { weightGrams } });
  }
}

export async function openTrends(phone: Phone, rabbitName?: string) {
  await openRabbit(phone, rabbitName);
  await phone.openTab('Trends');
  await expect(phone.getButton('Copy vet summary')).toBeVisible();
}

export function getWeightChart(phone: Phone) {
  return phone.page.getByRole('slider', { name: 'Weight chart' });
}
