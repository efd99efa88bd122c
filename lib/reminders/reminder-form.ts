import { isEqual, pick } from 'es-toolkit';
import { array, boolean, type InferType, string } from 'yup';

import { HOUR_MS } from '@/constants/durations';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Reminder, ReminderCategory } from '@/lib/api/types';
import {
  scheduleFormSchema,
  toScheduleFields,
  toScheduleFormValues,
} from '@/lib/reminders/schedule-form';
import { toWallClock } from '@/lib/reminders/wall-clock';
import { toIsoString } from '@/lib/time/calendar';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  convertEmptyToNull,
} from '@/lib/validation/text-schemas';

export const reminderFormSchema = scheduleFormSchema.shape({
  title: buildRequiredTextSchema(LIMITS.ReminderCreate.title.maxLength, 'Enter a title.'),
  // The category has no default, because only a medication gets the double-dose guard.
  category: string<ReminderCategory>().required('Choose a category.'),
  rabbitIds: array(string().required()).required().min(1, 'Choose at least one rabbit.'),
  assigneeId: string().defined(),
  notes: buildOptionalTextSchema(LIMITS.ReminderCreate.notes.maxLength),
  paused: boolean().required(),
});

export type ReminderFormValues = InferType<typeof reminderFormSchema>;

export type ReminderFormFields = Pick<
  Reminder,
  | 'title'
  | 'category'
  | 'rabbitIds'
  | 'startAt'
  | 'repeat'
  | 'endDate'
  | 'assigneeId'
  | 'notes'
  | 'paused'
>;

function getNextFullHour(now: number, timeZone: string): number {
  return now - (toWallClock(now, timeZone).timeMs % HOUR_MS) + HOUR_MS;
}

export function toReminderFormValues(
  fields: Partial<ReminderFormFields>,
  now: number,
  timeZone: string,
): Partial<ReminderFormValues> {
  const {
    startAt = toIsoString(getNextFullHour(now, timeZone)),
    repeat = { kind: 'daily' },
    endDate,
  } = fields;
  return {
    ...toScheduleFormValues({ startAt, repeat, endDate }, timeZone),
    title: fields.title ?? '',
    category: fields.category,
    rabbitIds: fields.rabbitIds ?? [],
    assigneeId: fields.assigneeId ?? '',
    notes: fields.notes ?? '',
    paused: fields.paused ?? false,
  };
}

/** The form normalizes `startAt` and `repeat`, so unedited ones are taken from `original` as stored. */
export function toReminderFields(
  values: ReminderFormValues,
  timeZone: string,
  original?: Reminder,
): ReminderFormFields {
  const fields = {
    ...pick(values, ['title', 'category', 'rabbitIds', 'paused']),
    ...toScheduleFields(values, timeZone),
    assigneeId: convertEmptyToNull(values.assigneeId),
    notes: convertEmptyToNull(values.notes),
  };
  if (!original) return fields;

  const normalized = toScheduleFields(toScheduleFormValues(original, timeZone), timeZone);
  const isUnedited =
    fields.startAt === normalized.startAt && isEqual(fields.repeat, normalized.repeat);
  return isUnedited ? { ...fields, startAt: original.startAt, repeat: original.repeat } : fields;
}
