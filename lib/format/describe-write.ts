import type { WritableCollection } from '@/lib/api/collections';
import type { Rabbit, Reminder } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';
import { describeLog } from '@/lib/logs/describe-log';
import type { RecordWrite, RejectionReason, Write } from '@/lib/sync/types';
import type { UnitSettings } from '@/lib/units/types';

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  forbidden: 'Not allowed',
  notAMember: 'Not allowed: you are no longer in that household',
  deleted: 'It belongs to something that was deleted',
  conflict: 'Someone else made a newer edit',
  invalid: 'The server did not accept it',
  serverError: 'The server could not save it',
  missingAfterRestore: 'The server was restored from a backup without it',
};

const COLLECTION_NOUNS: Record<WritableCollection, string> = {
  rabbits: 'rabbit',
  logs: 'log',
  reminders: 'reminder',
  reminderEvents: 'reminder answer',
  vetRecords: 'vet record',
  photos: 'photo',
  milestones: 'milestone',
  vetContacts: 'vet contact',
  alertResolutions: 'alert answer',
};

const KIND_LABELS = { create: 'New', update: 'Edited', delete: 'Deleted' };
const ACTION_LABELS = { completed: 'Completed', snoozed: 'Snoozed', skipped: 'Skipped' };

export interface WriteContext {
  formatter: Formatter;
  units: UnitSettings;
  rabbits: readonly Rabbit[];
  reminders: readonly Reminder[];
}

export interface WriteDescription {
  title: string;
  /** What the user entered, so that it can be copied and entered again. */
  content: string;
}

function listRecordDetails(
  { collection, record }: RecordWrite,
  { formatter, units, reminders }: WriteContext,
): (string | null | undefined)[] {
  switch (collection) {
    case 'rabbits':
      return [record.name, record.breed, record.color, record.microchip, record.notes];
    case 'logs':
      return [
        describeLog(record, units),
        formatter.formatDateTime(Date.parse(record.at)),
        record.notes,
      ];
    case 'reminders':
      return [record.title, formatter.formatDateTime(Date.parse(record.startAt)), record.notes];
    case 'reminderEvents':
      return [
        reminders.find(({ id }) => id === record.reminderId)?.title,
        `${ACTION_LABELS[record.action]} ${formatter.formatDateTime(Date.parse(record.at))}`,
      ];
    case 'vetRecords':
      return [
        formatter.formatDate(record.date),
        record.clinic,
        record.vet,
        record.reason,
        ...record.diagnoses,
        ...record.procedures,
        ...record.medications.map(({ name, dose, frequency }) => `${name} ${dose} ${frequency}`),
        record.notes,
      ];
    case 'photos':
      return [record.caption, formatter.formatDateTime(Date.parse(record.takenAt))];
    case 'milestones':
      return [record.title, formatter.formatDate(record.date), record.note];
    case 'vetContacts':
      return [record.name, record.phone, record.address, record.notes];
    case 'alertResolutions':
      return [formatter.formatDateTime(Date.parse(record.at)), record.note];
  }
}

export function describeWrite(write: Write, context: WriteContext): WriteDescription {
  if (write.kind === 'saveArticleNote') return { title: 'Article note', content: write.note.text };
  if (write.kind === 'updateAccount')
    return { title: 'Your settings', content: write.changes.displayName ?? 'Units or emails' };

  const { kind, collection, record } = write;
  const rabbit = 'rabbitId' in record && context.rabbits.find(({ id }) => id === record.rabbitId);
  const title = `${KIND_LABELS[kind]} ${COLLECTION_NOUNS[collection]}`;
  return {
    title: rabbit ? `${title} for ${rabbit.name}` : title,
    content: joinDetails(listRecordDetails(write, context)),
  };
}
