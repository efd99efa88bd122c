import { isEqual, pickBy } from 'es-toolkit';

import type { RecordOf, WritableCollection } from '@/lib/api/collections';

export type Fields = Record<string, unknown>;

/** The values that the server gives to the fields that a create body omits. */
const DEFAULT_FIELDS: { [Name in WritableCollection]: Partial<RecordOf<Name>> } = {
  rabbits: {
    sex: 'unknown',
    birthDate: null,
    breed: null,
    neutered: false,
    color: null,
    microchip: null,
    notes: null,
    photoKey: null,
    archived: false,
  },
  logs: { notes: null },
  reminders: {
    endDate: null,
    assigneeId: null,
    notes: null,
    paused: false,
    scheduleEffectiveAt: null,
    vetRecordId: null,
    medicationId: null,
    active: true,
  },
  reminderEvents: { snoozeUntil: null },
  vetRecords: {
    clinic: null,
    vet: null,
    reason: null,
    notes: null,
    diagnoses: [],
    procedures: [],
    medications: [],
    vitals: {},
    followUpAt: null,
    attachmentKeys: [],
    ocrText: null,
  },
  photos: { caption: null },
  milestones: { note: null, photoKey: null },
  vetContacts: { address: null, notes: null },
  alertResolutions: { note: null },
};

const INSTANT_FIELD_PATTERN = /^at$|At$|Until$/;

/** Returns `fields` as the server receives them, without undefined values at any depth. */
export function normalizeFields(fields: object): Fields {
  return JSON.parse(JSON.stringify(fields)) as Fields;
}

/** Returns the record that the server is expected to create from `body`. */
export function buildCreatedRecord<Name extends WritableCollection>(
  collection: Name,
  body: Fields,
  { householdId, userId }: { householdId: string; userId: string },
): RecordOf<Name> {
  const record: Fields = {
    ...DEFAULT_FIELDS[collection],
    ...(collection === 'reminders' && { nextDueAt: body.startAt }),
    ...body,
    householdId,
    [collection === 'reminderEvents' ? 'byUserId' : 'authorId']: userId,
  };
  return record as RecordOf<Name>;
}

function isSameValue(field: string, first: unknown, second: unknown): boolean {
  if (
    INSTANT_FIELD_PATTERN.test(field) &&
    typeof first === 'string' &&
    typeof second === 'string'
  ) {
    return Date.parse(first) === Date.parse(second);
  }
  return isEqual(first, second);
}

/** Returns the entries of `changes`, apart from `updatedAt`, that differ from `record`. */
export function pickChangedFields(record: Fields, changes: object): Fields {
  return pickBy(
    normalizeFields(changes),
    (value, field) => field !== 'updatedAt' && !isSameValue(field, value, record[field]),
  );
}
