import { isSubset } from 'es-toolkit';

import { LIMITS } from '@/lib/api/generated/limits';
import type { Medication, Reminder, Repeat, VetRecord } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { combineDateAndTime } from '@/lib/reminders/wall-clock';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toIsoString,
} from '@/lib/time/calendar';
import { findMedicationEndDate, parseFrequency } from '@/lib/vet-records/frequency';

const HOURS_PER_DAY = 24;
const CHECKUP_TIME = '09:00';
const SINGLE_DOSE_TIME = '08:00';
const DOSE_TIMES_BY_INTERVAL_HOURS: Record<number, string[]> = {
  12: ['08:00', '20:00'],
  8: ['07:00', '15:00', '23:00'],
  6: ['00:00', '06:00', '12:00', '18:00'],
};

export type OfferSource = Pick<VetRecord, 'id' | 'rabbitId' | 'date' | 'clinic' | 'medications'>;

export interface OfferContext {
  reminders: readonly Reminder[];
  now: number;
  timeZone: string;
}

export type ReminderOffer =
  | { status: 'available'; defaults: Partial<Reminder> }
  /** `outdated`: the reminder's date, dose or frequency differs from the record's. */
  | { status: 'created' | 'outdated'; reminder: Reminder }
  | { status: 'expired' };

/** Returns undefined unless `frequency` maps to exactly one repeat rule. */
function buildRepeat(frequency: string): Repeat | undefined {
  const intervalHours = parseFrequency(frequency)?.intervalHours;
  if (!intervalHours) return undefined;
  if (intervalHours === HOURS_PER_DAY) return { kind: 'daily' };
  if (intervalHours % HOURS_PER_DAY === 0)
    return { kind: 'everyNDays', n: intervalHours / HOURS_PER_DAY };
  const timesOfDay = DOSE_TIMES_BY_INTERVAL_HOURS[intervalHours];
  return timesOfDay && { kind: 'daily', timesOfDay };
}

/** Returns the first dose time after `now` of a course that began on `visitDate`. */
function computeStartAt(
  visitDate: CalendarDate,
  repeat: Repeat | undefined,
  { now, timeZone }: OfferContext,
): number {
  const intervalDays = repeat?.n ?? 1;
  const elapsedDays = Math.max(0, countDaysBetween(visitDate, toCalendarDate(now, timeZone)));
  const latestDoseDate = addDays(visitDate, elapsedDays - (elapsedDays % intervalDays));
  const instants = [latestDoseDate, addDays(latestDoseDate, intervalDays)].flatMap((date) =>
    (repeat?.timesOfDay ?? [SINGLE_DOSE_TIME]).map((time) =>
      combineDateAndTime(date, time, timeZone),
    ),
  );
  return Math.min(...instants.filter((instant) => instant > now));
}

function buildTitle({ name }: Medication): string {
  return [...name.trim()].slice(0, LIMITS.ReminderCreate.title.maxLength).join('');
}

function findCourseReminder(
  record: OfferSource,
  medication: Medication,
  reminders: readonly Reminder[],
): Reminder | undefined {
  return reminders.find(({ vetRecordId, medicationId, title }) => {
    if (vetRecordId !== record.id) return false;
    // The title identifies a medication that has no id, or that was removed and entered again.
    const isLinked = record.medications.some(({ id }) => id === medicationId);
    return isLinked ? medicationId === medication.id : title === buildTitle(medication);
  });
}

function countDosesPerDay({ timesOfDay, n = 1 }: Repeat): number {
  return (timesOfDay?.length ?? 1) / n;
}

function listNumbers(text: string): string[] {
  return text.match(/\d*[.,/]?\d+/g) ?? [];
}

/** Compares the numbers in the dose, not its wording, since users reword a reminder's notes. */
function matchesMedication(reminder: Reminder, { dose, frequency, until }: Medication): boolean {
  const repeat = buildRepeat(frequency);
  return (
    isSubset(listNumbers(joinDetails([reminder.title, reminder.notes])), listNumbers(dose)) &&
    (!repeat || countDosesPerDay(repeat) === countDosesPerDay(reminder.repeat)) &&
    (!until || until === reminder.endDate)
  );
}

export function buildCourseOffer(
  record: OfferSource,
  medication: Medication,
  context: OfferContext,
): ReminderOffer {
  const { dose, frequency } = medication;
  const endDate = findMedicationEndDate(medication, record.date);
  const reminder = findCourseReminder(record, medication, context.reminders);
  if (reminder) {
    return { status: matchesMedication(reminder, medication) ? 'created' : 'outdated', reminder };
  }

  const repeat = buildRepeat(frequency);
  const startAt = computeStartAt(record.date, repeat, context);
  if (endDate && endDate < toCalendarDate(startAt, context.timeZone)) return { status: 'expired' };
  return {
    status: 'available',
    defaults: {
      title: buildTitle(medication),
      category: 'medication',
      rabbitIds: [record.rabbitId],
      startAt: toIsoString(startAt),
      repeat: repeat ?? { kind: 'none' },
      endDate,
      notes: joinDetails([dose.trim(), frequency.trim()]),
      vetRecordId: record.id,
      medicationId: medication.id ?? null,
    },
  };
}

export function buildFollowUpOffer(
  record: OfferSource,
  followUpAt: CalendarDate,
  { reminders, now, timeZone }: OfferContext,
): ReminderOffer {
  const reminder = reminders.find(
    ({ vetRecordId, medicationId, category }) =>
      vetRecordId === record.id && !medicationId && category !== 'medication',
  );
  if (reminder) {
    const hasSameDate = toCalendarDate(Date.parse(reminder.startAt), timeZone) === followUpAt;
    return { status: hasSameDate ? 'created' : 'outdated', reminder };
  }
  if (followUpAt < toCalendarDate(now, timeZone)) return { status: 'expired' };
  return {
    status: 'available',
    defaults: {
      title: 'Vet follow-up',
      category: 'checkup',
      rabbitIds: [record.rabbitId],
      startAt: toIsoString(combineDateAndTime(followUpAt, CHECKUP_TIME, timeZone)),
      repeat: { kind: 'none' },
      notes: record.clinic,
      vetRecordId: record.id,
    },
  };
}
