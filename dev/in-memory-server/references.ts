import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import { HttpError } from '@/dev/in-memory-server/http';
import { listEvents } from '@/dev/in-memory-server/reminders';
import type { RecordOf, WritableCollection } from '@/lib/api/collections';

type WritableRecord = RecordOf<WritableCollection>;

const RABBIT_CHILD_COLLECTIONS = [
  'logs',
  'vetRecords',
  'photos',
  'milestones',
  'alertResolutions',
] as const;

function requireReference(
  household: HouseholdState,
  collection: WritableCollection,
  id: string,
): void {
  household.refuseDeletedRecord(collection, id);
  if (!household.findRecord(collection, id)) throw new HttpError(422, 'validation_failed');
}

/** Checks the parents of `record`. A reminder loses its deleted rabbits while another one is left. */
export function resolveReferences(
  household: HouseholdState,
  record: WritableRecord,
): WritableRecord {
  if ('rabbitId' in record) requireReference(household, 'rabbits', record.rabbitId);
  if ('reminderId' in record) requireReference(household, 'reminders', record.reminderId);
  if (!('rabbitIds' in record)) return record;

  const rabbitIds = record.rabbitIds.filter((id) => !household.isDeleted('rabbits', id));
  if (rabbitIds.length === 0) throw new HttpError(410, 'record_deleted');
  for (const id of rabbitIds) requireReference(household, 'rabbits', id);
  return { ...record, rabbitIds };
}

export function deleteWithChildren(
  household: HouseholdState,
  collection: WritableCollection,
  record: WritableRecord,
): void {
  household.deleteRecord(collection, record);
  if (collection === 'reminders') {
    for (const event of listEvents(household, record.id))
      household.deleteRecord('reminderEvents', event);
  }
  if (collection !== 'rabbits') return;

  for (const childCollection of RABBIT_CHILD_COLLECTIONS) {
    for (const child of household.listRecords(childCollection)) {
      if (child.rabbitId === record.id) household.deleteRecord(childCollection, child);
    }
  }
  for (const reminder of household.listRecords('reminders')) {
    const rabbitIds = reminder.rabbitIds.filter((id) => id !== record.id);
    if (rabbitIds.length === 0) deleteWithChildren(household, 'reminders', reminder);
    else if (rabbitIds.length < reminder.rabbitIds.length)
      household.saveRecord('reminders', { ...reminder, rabbitIds });
  }
}
