import type { Medication, Rabbit, Reminder, VetRecord } from '@/lib/api/types';
import type { DateStyle, Formatter } from '@/lib/format/formatter';
import { formatList, joinDetails } from '@/lib/format/text';

export function buildScreenTitle(rabbit: Rabbit | undefined): string {
  return rabbit ? `Vet record for ${rabbit.name}` : 'Vet record';
}

export function getVetRecordTitle({ reason, diagnoses, procedures }: VetRecord): string {
  return reason ?? diagnoses[0] ?? procedures[0] ?? 'Vet visit';
}

/** Returns "0.5 ml · Twice daily · until Jan 16, 2027". */
export function describeDirections(
  { dose, frequency, until }: Medication,
  formatter: Formatter,
  dateStyle?: DateStyle,
): string {
  return joinDetails([dose, frequency, until && `until ${formatter.formatDate(until, dateStyle)}`]);
}

/** Reminders outlive their record, so that deleting a duplicate never stops a medication. */
export function describeDeletion(record: VetRecord, reminders: readonly Reminder[]): string {
  const message = 'This removes the record and its scans for everyone. It can’t be undone.';
  const titles = reminders
    .filter(({ vetRecordId, active }) => vetRecordId === record.id && active)
    .map(({ title }) => title);
  if (titles.length === 0) return message;
  return `${message}\n\nReminders stay on for ${formatList(titles)}. You can stop them in the Reminders tab.`;
}
