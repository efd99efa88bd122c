import { orderBy } from 'es-toolkit';

import type { Medication, VetRecord } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/format/search';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import { toEpochDay } from '@/lib/reminders/wall-clock';
import { type CalendarDate, countDaysBetween } from '@/lib/time/calendar';
import { findMedicationEndDate } from '@/lib/vet-records/frequency';

export interface Prescription extends Medication {
  /** The date of the visit that prescribed the medication. */
  startDate: CalendarDate;
  /** `unconfirmed`: it has no end date, and nothing recent shows that it is still given. */
  status: 'current' | 'unconfirmed' | 'ended';
  reminderStates: ReminderState[];
}

/** The records of one rabbit. */
export interface MedicationSources {
  vetRecords: readonly VetRecord[];
  reminderStates: readonly ReminderState[];
}

/** How long a prescription with neither an end date nor a repeating reminder is current. */
const DEFAULT_COURSE_DAY_COUNT = 30;

function isSameName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

function isReminderFor({ reminder }: ReminderState, { id, name }: Medication): boolean {
  return (
    reminder.category === 'medication' &&
    (reminder.medicationId === id || isSameName(reminder.title, name))
  );
}

function getStatus(
  prescription: Omit<Prescription, 'status'>,
  today: CalendarDate,
): Prescription['status'] {
  const { startDate, reminderStates } = prescription;
  const endDate = findMedicationEndDate(prescription, startDate);
  if (endDate) return endDate < today ? 'ended' : 'current';

  const schedules = reminderStates
    .map((state) => state.schedule)
    .filter(({ kind, endDay }) => kind !== 'none' && endDay >= toEpochDay(startDate));
  if (schedules.length === 0) {
    const isRecent = countDaysBetween(startDate, today) <= DEFAULT_COURSE_DAY_COUNT;
    return isRecent ? 'current' : 'unconfirmed';
  }

  const unfinishedSchedules = schedules.filter(({ endDay }) => endDay >= toEpochDay(today));
  if (unfinishedSchedules.length === 0) return 'ended';
  return unfinishedSchedules.every(({ isPaused }) => isPaused) ? 'unconfirmed' : 'current';
}

/**
 * Lists the prescriptions that have started and not ended by `today`, newest first. Of two with the
 * same name, only the later visit's is listed.
 */
export function listOpenPrescriptions(
  { vetRecords, reminderStates }: MedicationSources,
  today: CalendarDate,
): Prescription[] {
  const prescriptions = orderBy(vetRecords, ['date'], ['desc'])
    .flatMap(({ date, medications }) =>
      medications.map((medication) => ({
        ...medication,
        startDate: date,
        reminderStates: reminderStates.filter((state) => isReminderFor(state, medication)),
      })),
    )
    .map((prescription) => ({ ...prescription, status: getStatus(prescription, today) }))
    .filter(({ startDate, status }) => startDate <= today && status !== 'ended');
  return prescriptions.filter(
    ({ name, startDate }) =>
      !prescriptions.some((other) => other.startDate > startDate && isSameName(other.name, name)),
  );
}
