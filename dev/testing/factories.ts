import { randomUUID } from 'node:crypto';

import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import type {
  AlertResolution,
  LogEntry,
  Member,
  Milestone,
  Photo,
  Rabbit,
  Reminder,
  ReminderEvent,
  VetContact,
  VetRecord,
} from '@/lib/api/types';
import { createFormatter, type FormatterOptions } from '@/lib/format/formatter';
import { toIsoString } from '@/lib/time/calendar';

export const HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000003';
export const RABBIT_ID = '00000000-0000-4000-8000-000000000004';
export const REMINDER_ID = '00000000-0000-4000-8000-000000000005';
export const TIME_ZONE = 'Europe/Berlin';
export const LOCALE_SETTINGS = { locale: 'en-US', timeZone: TIME_ZONE, uses24HourClock: true };

const NOW = toIsoString(DEFAULT_NOW);

function buildRecord(createdAt = NOW) {
  return { id: randomUUID(), householdId: HOUSEHOLD_ID, createdAt, updatedAt: createdAt };
}

function buildRabbitRecord(createdAt = NOW) {
  return { ...buildRecord(createdAt), authorId: USER_ID, rabbitId: RABBIT_ID };
}

export function buildFormatter(overrides: Partial<FormatterOptions> = {}) {
  return createFormatter({ ...LOCALE_SETTINGS, ...overrides });
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const userId = overrides.userId ?? USER_ID;
  return {
    ...buildRecord(),
    id: userId,
    userId,
    displayName: 'Alex',
    role: 'owner',
    joinedAt: NOW,
    accessExpiresAt: null,
    ...overrides,
  };
}

/** Defaults to `RABBIT_ID`, which the other factories reference. */
export function buildRabbit(overrides: Partial<Rabbit> = {}): Rabbit {
  return {
    ...buildRecord(),
    id: RABBIT_ID,
    authorId: USER_ID,
    name: 'Clover',
    sex: 'female',
    birthDate: null,
    breed: null,
    neutered: false,
    color: null,
    microchip: null,
    notes: null,
    photoKey: null,
    archived: false,
    ...overrides,
  };
}

/** `createdAt` defaults to `at`. */
export function buildLog(overrides: Partial<LogEntry> = {}): LogEntry {
  const at = overrides.at ?? NOW;
  return {
    ...buildRabbitRecord(at),
    type: 'hay',
    at,
    data: { level: 'refilled' },
    notes: null,
    ...overrides,
  } as LogEntry;
}

/** Defaults to `REMINDER_ID`, daily at 08:00 from the day of `DEFAULT_NOW`. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const startAt = overrides.startAt ?? '2027-01-09T07:00:00.000Z';
  return {
    ...buildRecord(),
    id: REMINDER_ID,
    authorId: USER_ID,
    rabbitIds: [RABBIT_ID],
    title: 'Breakfast',
    category: 'meal',
    startAt,
    repeat: { kind: 'daily' },
    endDate: null,
    assigneeId: null,
    notes: null,
    paused: false,
    scheduleEffectiveAt: null,
    vetRecordId: null,
    medicationId: null,
    nextDueAt: startAt,
    active: true,
    ...overrides,
  };
}

/** `createdAt` defaults to `at`, and `at` to `dueAt`. */
export function buildReminderEvent(overrides: Partial<ReminderEvent> = {}): ReminderEvent {
  const dueAt = overrides.dueAt ?? '2027-01-09T07:00:00.000Z';
  const at = overrides.at ?? dueAt;
  return {
    ...buildRecord(at),
    byUserId: USER_ID,
    reminderId: REMINDER_ID,
    action: 'completed',
    dueAt,
    at,
    snoozeUntil: null,
    ...overrides,
  };
}

export function buildVetRecord(overrides: Partial<VetRecord> = {}): VetRecord {
  return {
    ...buildRabbitRecord(),
    date: '2027-01-08',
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
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return { ...buildRabbitRecord(), key: randomUUID(), caption: null, takenAt: NOW, ...overrides };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    ...buildRabbitRecord(),
    title: 'Came home',
    category: 'gotchaDay',
    date: '2024-05-04',
    note: null,
    photoKey: null,
    ...overrides,
  };
}

export function buildVetContact(overrides: Partial<VetContact> = {}): VetContact {
  return {
    ...buildRecord(),
    authorId: USER_ID,
    kind: 'regular',
    name: 'Meadow Lane Vets',
    phone: '+1 202 555 0142',
    address: null,
    notes: null,
    ...overrides,
  };
}

export function buildAlertResolution(overrides: Partial<AlertResolution> = {}): AlertResolution {
  return { ...buildRabbitRecord(), logId: randomUUID(), at: NOW, note: null, ...overrides };
}
