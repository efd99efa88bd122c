import { compact } from 'es-toolkit';

import type { VetRecord } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';
import { normalizeSearchText } from '@/lib/format/search';
import { joinDetails } from '@/lib/format/text';
import { isCurrentMedication } from '@/lib/reminders/course';
import { findLastCompletion, type ReminderState } from '@/lib/reminders/reminder-state';
import { describeRepeat } from '@/lib/reminders/repeat-text';
import type { ReportRow } from '@/lib/reports/types';
import { toCalendarDate } from '@/lib/time/calendar';
import {
  type CurrentMedication,
  listCurrentMedications,
} from '@/lib/vet-records/current-medications';
import { describeDirections } from '@/lib/vet-records/describe-record';

/** The records of one rabbit. */
interface MedicationSources {
  vetRecords: readonly VetRecord[];
  reminderStates: readonly ReminderState[];
}

export function isReminderFor({ reminder }: ReminderState, medication: CurrentMedication): boolean {
  return (
    reminder.category === 'medication' &&
    (reminder.medicationId === medication.id ||
      normalizeSearchText(reminder.title) === normalizeSearchText(medication.name))
  );
}

function describeLastRecordedDose(
  states: readonly ReminderState[],
  formatter: Formatter,
): string | null {
  const instants = compact(states.map(findLastCompletion)).map(({ at }) => Date.parse(at));
  if (instants.length === 0) return null;
  return `Last recorded dose ${formatter.formatDateTime(Math.max(...instants))}`;
}

/** Lists the current prescriptions, then the medication reminders that belong to none of them. */
export function listMedicationRows(
  { vetRecords, reminderStates }: MedicationSources,
  { formatter, now }: { formatter: Formatter; now: number },
): ReportRow[] {
  const medications = listCurrentMedications(vetRecords, toCalendarDate(now, formatter.timeZone));
  const prescriptionRows = medications.map((medication) => {
    const states = reminderStates.filter((state) => isReminderFor(state, medication));
    return {
      label: medication.name,
      text: describeDirections(medication, formatter) || 'No dose entered',
      detail: compact([
        `Prescribed ${formatter.formatDate(medication.startDate)}`,
        describeLastRecordedDose(states, formatter),
      ]).join('\n'),
    };
  });
  const reminderRows = reminderStates
    .filter((state) => isCurrentMedication(state, now))
    .filter((state) => !medications.some((medication) => isReminderFor(state, medication)))
    .map((state) => ({
      label: state.reminder.title,
      text: joinDetails([state.reminder.notes, describeRepeat(state.schedule, formatter)]),
      detail: describeLastRecordedDose([state], formatter),
    }));
  return [...prescriptionRows, ...reminderRows];
}
