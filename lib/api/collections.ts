import type { Schemas, SyncPage } from '@/lib/api/types';

/** URL path segments of the collections that are written through the queue, by sync key. */
export const COLLECTION_PATHS = {
  rabbits: 'rabbits',
  logs: 'logs',
  reminders: 'reminders',
  reminderEvents: 'reminder-events',
  vetRecords: 'vet-records',
  photos: 'photos',
  milestones: 'milestones',
  vetContacts: 'vet-contacts',
  alertResolutions: 'alert-resolutions',
} as const;

export type Collection = keyof SyncPage['changes'];
export type WritableCollection = keyof typeof COLLECTION_PATHS;
export type EditableCollection = keyof UpdateBodies;
export type RecordOf<Name extends Collection> = SyncPage['changes'][Name][number];

export interface CreateBodies {
  rabbits: Schemas['RabbitCreate'];
  logs: Schemas['LogEntryCreate'];
  reminders: Schemas['ReminderCreate'];
  reminderEvents: Schemas['ReminderEventCreate'];
  vetRecords: Schemas['VetRecordCreate'];
  photos: Schemas['PhotoCreate'];
  milestones: Schemas['MilestoneCreate'];
  vetContacts: Schemas['VetContactCreate'];
  alertResolutions: Schemas['AlertResolutionCreate'];
}

/** The sync engine adds `updatedAt`. */
type Changes<Body> = Omit<Body, 'updatedAt'>;

export interface UpdateBodies {
  rabbits: Changes<Schemas['RabbitUpdate']>;
  logs: Changes<Schemas['LogEntryUpdate']>;
  reminders: Changes<Schemas['ReminderUpdate']>;
  vetRecords: Changes<Schemas['VetRecordUpdate']>;
  photos: Changes<Schemas['PhotoUpdate']>;
  milestones: Changes<Schemas['MilestoneUpdate']>;
  vetContacts: Changes<Schemas['VetContactUpdate']>;
}
