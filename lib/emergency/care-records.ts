import type { Rabbit, VetContact, VetRecord } from '@/lib/api/types';
import {
  type HouseholdScope,
  loadReminderStates,
  type ReminderState,
} from '@/lib/reminders/reminder-state';
import type { RecordReader } from '@/lib/sync/types';

export const CARE_RECORD_COLLECTIONS = [
  'rabbits',
  'reminders',
  'reminderEvents',
  'vetRecords',
  'vetContacts',
] as const;

/** The household's records that both the emergency card and the care sheet are built from. */
export interface CareRecords {
  rabbits: Rabbit[];
  reminderStates: ReminderState[];
  vetRecords: VetRecord[];
  vetContacts: VetContact[];
}

export async function loadCareRecords(
  reader: RecordReader,
  household: HouseholdScope,
): Promise<CareRecords> {
  const [rabbits, reminderStates, vetRecords, vetContacts] = await Promise.all([
    reader.listRecords(household.id, 'rabbits'),
    loadReminderStates(reader, household),
    reader.listRecords(household.id, 'vetRecords'),
    reader.listRecords(household.id, 'vetContacts'),
  ]);
  return { rabbits, reminderStates, vetRecords, vetContacts };
}
