import { compact, difference, partition } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';
import { isCurrentMedication } from '@/lib/reminders/course';
import type { TimeTextContext } from '@/lib/reminders/due-text';
import { findLastCompletion, type ReminderState } from '@/lib/reminders/reminder-state';
import { describeRepeat } from '@/lib/reminders/repeat-text';
import type { ReportRow, ReportSection } from '@/lib/reports/types';
import { toCalendarDate } from '@/lib/time/calendar';
import { describeDirections } from '@/lib/vet-records/describe-record';
import {
  listOpenPrescriptions,
  type MedicationSources,
  type Prescription,
} from '@/lib/vet-records/prescriptions';

const RECENT_DOSE_PERIOD_MS = 30 * DAY_MS;

function describeLastRecordedDose(
  states: readonly ReminderState[],
  formatter: Formatter,
): string | null {
  const instants = compact(states.map(findLastCompletion)).map(({ at }) => Date.parse(at));
  if (instants.length === 0) return null;
  return `Last recorded dose ${formatter.formatDateTime(Math.max(...instants))}`;
}

function hasRecentDose(state: ReminderState, now: number): boolean {
  const dose = state.reminder.category === 'medication' ? findLastCompletion(state) : undefined;
  return dose !== undefined && now - Date.parse(dose.at) <= RECENT_DOSE_PERIOD_MS;
}

function buildPrescriptionRow(
  prescription: Prescription,
  { formatter, now }: TimeTextContext,
): ReportRow {
  const { name, dose, frequency, startDate, status, reminderStates } = prescription;
  // A dose that changed after the visit may be recorded only in the reminder.
  const reminderNotes = reminderStates
    .filter((state) => isCurrentMedication(state, now))
    .map((state) => state.reminder.notes)
    .filter((notes) => notes && notes !== joinDetails([dose, frequency]));
  return {
    label: name,
    text: describeDirections(prescription, formatter) || 'No dose entered',
    detail: compact([
      `Prescribed ${formatter.formatDate(startDate)}`,
      status === 'unconfirmed' && 'No end date, so it may continue',
      ...reminderNotes.map((notes) => `Reminder: ${notes}`),
      describeLastRecordedDose(reminderStates, formatter),
    ]).join('\n'),
  };
}

function buildReminderRow(state: ReminderState, { formatter }: TimeTextContext): ReportRow {
  return {
    label: state.reminder.title,
    text: joinDetails([state.reminder.notes, describeRepeat(state.schedule, formatter)]),
    detail: describeLastRecordedDose([state], formatter),
  };
}

/** Each section lists prescriptions, then the medication reminders that belong to none of them. */
export function buildMedicationSections(
  sources: MedicationSources,
  context: TimeTextContext,
): [current: ReportSection, earlier: ReportSection] {
  const { formatter, now } = context;
  const prescriptions = listOpenPrescriptions(sources, toCalendarDate(now, formatter.timeZone));
  const prescribedStates = prescriptions.flatMap(({ reminderStates }) => reminderStates);
  const [currentPrescriptions, unconfirmedPrescriptions] = partition(
    prescriptions,
    ({ status }) => status === 'current',
  );
  const [currentStates, otherStates] = partition(
    difference(sources.reminderStates, prescribedStates),
    (state) => isCurrentMedication(state, now),
  );
  const recentStates = otherStates.filter((state) => hasRecentDose(state, now));
  return [
    {
      title: 'Current medication',
      color: 'behavior',
      rows: [
        ...currentPrescriptions.map((item) => buildPrescriptionRow(item, context)),
        ...currentStates.map((state) => buildReminderRow(state, context)),
      ],
      emptyText: 'None recorded',
    },
    {
      title: 'Earlier medication',
      color: 'behavior',
      rows: [
        ...unconfirmedPrescriptions.map((item) => buildPrescriptionRow(item, context)),
        ...recentStates.map((state) => buildReminderRow(state, context)),
      ],
    },
  ];
}
