import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { HOUR_MS } from '@/constants/durations';
import { API_URL, TIME_ZONE } from '@/e2e/support/environment';
import type { TestHousehold } from '@/e2e/support/household';
import { expect } from '@/e2e/support/test';
import { toCalendarDate, toIsoString } from '@/lib/time/calendar';

export const REGULAR_VET = { kind: 'regular', name: 'Meadow Lane Vets', phone: '(202) 555-0142' };

async function uploadImage({ id, owner }: TestHousehold, key: string) {
  const body = new FormData();
  body.append('householdId', id);
  body.append('key', key);
  body.append('file', await openAsBlob('assets/icon.png'));
  const headers = owner.apiClient.getAuthorizationHeaders();
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  expect(response.ok).toBe(true);
}

/** Adds Clover with a profile photo and one record of every kind, and the regular vet. */
export async function addCloverWithRecords(household: TestHousehold) {
  const [photoKey, key] = [randomUUID(), randomUUID()];
  const at = toIsoString(Date.now() - HOUR_MS);
  const date = toCalendarDate(Date.parse(at), TIME_ZONE);
  const { id: rabbitId } = await household.addRecord('rabbits', {
    name: 'Clover',
    microchip: '985112003456789',
    notes: 'Chews cables',
    photoKey,
  });
  await household.addRecord('logs', { rabbitId, at, type: 'weight', data: { weightGrams: 1750 } });
  await household.addRecord('reminders', {
    rabbitIds: [rabbitId],
    title: 'Evening greens',
    category: 'meal',
    startAt: at,
    repeat: { kind: 'daily' },
  });
  await household.addRecord('vetRecords', {
    rabbitId,
    date,
    reason: 'Dental check',
    diagnoses: ['Molar spurs'],
    medications: [{ name: 'Meloxicam', dose: 'As on the label', frequency: 'Twice daily' }],
  });
  await household.addRecord('photos', { rabbitId, key, caption: 'Moonlit', takenAt: at });
  await household.addRecord('milestones', {
    rabbitId,
    date,
    title: 'First binky',
    category: 'first',
  });
  await household.addRecord('vetContacts', REGULAR_VET);
  await Promise.all([uploadImage(household, photoKey), uploadImage(household, key)]);
  return { rabbitId, photoKey };
}
