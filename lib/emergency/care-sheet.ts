import { compact, sortBy } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import { REMINDER_CATEGORIES } from '@/constants/reminder-categories';
import { ACTIONS_TO_AVOID, WARNING_SIGNS } from '@/constants/urgent-advice';
import type { Rabbit } from '@/lib/api/types';
import type { CareRecords } from '@/lib/emergency/care-records';
import { buildFooter } from '@/lib/emergency/report-footer';
import { buildVetSection } from '@/lib/emergency/vet-section';
import { joinDetails } from '@/lib/format/text';
import { describeRabbit } from '@/lib/rabbits/describe-rabbit';
import { getRabbitAccentColor } from '@/lib/rabbits/rabbit-appearance';
import { formatRabbitNames, type TimeTextContext } from '@/lib/reminders/due-text';
import { computeNextDueAt } from '@/lib/reminders/open-occurrences';
import { filterByRabbit, getActivity, type ReminderState } from '@/lib/reminders/reminder-state';
import { describeRepeat } from '@/lib/reminders/repeat-text';
import { getLocalDay, getShortestIntervalMs } from '@/lib/reminders/schedule';
import type { Report, ReportRow, ReportSection } from '@/lib/reports/types';
import { toCalendarDate } from '@/lib/time/calendar';
import { describeDirections } from '@/lib/vet-records/describe-record';
import { listOpenPrescriptions, type Prescription } from '@/lib/vet-records/prescriptions';

/** A course whose last dose went unanswered is still active after its end date. */
function isOngoing(state: ReminderState, now: number): boolean {
  return (
    getActivity(state) === 'active' && state.schedule.endDay >= getLocalDay(state.schedule, now)
  );
}

function getPeriodMs({ schedule }: ReminderState): number {
  return schedule.kind === 'none' ? Infinity : Math.max(DAY_MS, getShortestIntervalMs(schedule));
}

/** Returns null when the repeat rule alone tells a reader on which days the reminder is due. */
function describeNextDate(
  state: ReminderState,
  { formatter, now }: TimeTextContext,
): string | null {
  const { schedule } = state;
  const hasStarted = schedule.start.day <= getLocalDay(schedule, now);
  const nextDueAt = computeNextDueAt(state);
  if (nextDueAt === null || schedule.kind === 'none' || (hasStarted && schedule.dayStep === 1))
    return null;
  const date = formatter.formatDate(toCalendarDate(nextDueAt, formatter.timeZone));
  return hasStarted ? `next due ${date}` : `starts ${date}`;
}

function buildReminderRow(
  state: ReminderState,
  prescriptions: Prescription[],
  context: TimeTextContext,
): ReportRow {
  const { category, title, notes } = state.reminder;
  const timing = joinDetails([
    describeRepeat(state.schedule, context.formatter),
    describeNextDate(state, context),
  ]);
  const directions = prescriptions
    .filter(({ reminderStates }) => reminderStates.includes(state))
    .map(({ dose, frequency }) => joinDetails([dose, frequency]))
    .filter((text) => text !== '' && text !== notes)
    .map((text) => `Prescribed: ${text}`);
  return {
    label: REMINDER_CATEGORIES[category].label,
    text: title,
    detail: compact([timing, ...directions, notes]).join('\n'),
  };
}

function buildUnscheduledRow(
  prescription: Prescription,
  { formatter }: TimeTextContext,
): ReportRow {
  return {
    label: REMINDER_CATEGORIES.medication.label,
    text: prescription.name,
    detail: compact([
      describeDirections(prescription, formatter),
      `Prescribed ${formatter.formatDate(prescription.startDate)}. No active reminder.`,
      prescription.status === 'unconfirmed' && 'It may have ended. Ask the owner before giving it.',
    ]).join('\n'),
  };
}

/** Lists each medication once, so that a reader cannot mistake two rows for two doses. */
function listRoutineRows(
  rabbitId: string,
  records: CareRecords,
  context: TimeTextContext,
): ReportRow[] {
  const { formatter, now } = context;
  const vetRecords = records.vetRecords.filter((record) => record.rabbitId === rabbitId);
  const reminderStates = filterByRabbit(records.reminderStates, rabbitId);
  const today = toCalendarDate(now, formatter.timeZone);
  const prescriptions = listOpenPrescriptions({ vetRecords, reminderStates }, today);
  const states = sortBy(
    reminderStates.filter((state) => isOngoing(state, now)),
    [
      (state) => state.reminder.category !== 'medication',
      getPeriodMs,
      (state) => state.schedule.timesMs[0],
    ],
  );
  const unscheduledRows = prescriptions
    .filter((prescription) => !prescription.reminderStates.some((state) => isOngoing(state, now)))
    .map((prescription) => buildUnscheduledRow(prescription, context));
  return [
    ...unscheduledRows,
    ...states.map((state) => buildReminderRow(state, prescriptions, context)),
  ];
}

function buildRabbitSection(
  rabbit: Rabbit,
  records: CareRecords,
  context: TimeTextContext,
): ReportSection {
  const noteRows = rabbit.notes ? [{ label: 'Notes', text: rabbit.notes }] : [];
  return {
    title: rabbit.name,
    subtitle: describeRabbit(rabbit, toCalendarDate(context.now, context.formatter.timeZone)),
    color: getRabbitAccentColor(rabbit.id),
    rows: [...listRoutineRows(rabbit.id, records, context), ...noteRows],
    emptyText: 'No reminders, medication or notes yet.',
  };
}

interface CareSheetContext extends TimeTextContext {
  householdName: string;
  photoUrisByRabbitId?: ReadonlyMap<string, string | null>;
}

export function buildCareSheet(records: CareRecords, context: CareSheetContext): Report {
  const rabbits = records.rabbits.filter((rabbit) => !rabbit.archived);
  return {
    title: `Care sheet for ${context.householdName}`,
    subtitle: formatRabbitNames(rabbits),
    sections: [
      ...rabbits.map((rabbit) => ({
        ...buildRabbitSection(rabbit, records, context),
        imageUri: context.photoUrisByRabbitId?.get(rabbit.id),
      })),
      {
        title: 'Contact a vet now if you see',
        color: 'error',
        hasTwoColumns: true,
        rows: WARNING_SIGNS.map((text) => ({ text })),
      },
      {
        title: 'What not to do',
        color: 'warning',
        rows: ACTIONS_TO_AVOID.map((text) => ({ text })),
      },
      buildVetSection(records.vetContacts),
    ],
    footer: buildFooter(context),
  };
}
