import { union } from 'es-toolkit';

import type { Medication } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';
import { addDays, type CalendarDate } from '@/lib/time/calendar';
import { createTemperatureInput } from '@/lib/units/temperature';
import type { UnitSettings } from '@/lib/units/types';
import { createWeightInput } from '@/lib/units/weight-input';
import { createMedication, type VetRecordFormValues } from '@/lib/vet-records/form-values';
import { computeCourseEndDate, parsePeriodDays } from '@/lib/vet-records/frequency';
import { listPossibleDates } from '@/lib/vet-records/scan-dates';
import { findLabeledValue } from '@/lib/vet-records/scan-labels';
import {
  listPossibleRates,
  listPossibleTemperatures,
  listPossibleWeights,
  splitDirections,
} from '@/lib/vet-records/scan-values';
import { formatVital, VITAL_LABELS } from '@/lib/vet-records/vitals';

export const SCAN_TARGET_LABELS = {
  diagnoses: 'Diagnosis',
  procedures: 'Procedure',
  medicine: 'Medicine',
  dose: 'Dose',
  frequency: 'How often',
  until: 'Last day',
  date: 'Visit date',
  clinic: 'Clinic',
  vet: 'Vet',
  reason: 'Reason',
  weight: VITAL_LABELS.weightGrams,
  temperature: VITAL_LABELS.tempC,
  heartRate: VITAL_LABELS.heartRate,
  respRate: VITAL_LABELS.respRate,
  followUpAt: 'Follow-up date',
  notes: 'Notes',
};

export type ScanTarget = keyof typeof SCAN_TARGET_LABELS;

/** One way of putting a recognized line into the form. */
export interface ScanFill {
  /** User text that states the resulting value. */
  label: string;
  changes: Partial<VetRecordFormValues>;
}

interface ScanContext {
  values: VetRecordFormValues;
  units: UnitSettings;
  formatter: Formatter;
}

function replaceMedication(
  medications: Medication[],
  index: number,
  fields: Partial<Medication>,
): Medication[] {
  return medications.map((medication, otherIndex) =>
    otherIndex === index ? { ...medication, ...fields } : medication,
  );
}

/** Names the medication that has no name yet, or appends one. */
function addMedicine(medications: Medication[], name: string): Medication[] {
  const index = medications.findIndex((medication) => ['', name].includes(medication.name));
  if (index === -1) return [...medications, { ...createMedication(), name }];
  return replaceMedication(medications, index, { name });
}

/** Returns one fill per medication, so that the user chooses when there are several. */
function listMedicationFills(
  values: VetRecordFormValues,
  label: string,
  fields: Partial<Medication>,
): ScanFill[] {
  const medications = values.medications.length > 0 ? values.medications : [createMedication()];
  return medications.map(({ name }, index) => ({
    label: name ? `${label} (${name})` : label,
    changes: { medications: replaceMedication(medications, index, fields) },
  }));
}

function listEndDates(text: string, visitDate: CalendarDate): CalendarDate[] {
  const endDate = computeCourseEndDate(text, visitDate);
  return endDate ? [endDate] : listPossibleDates(text);
}

function listFollowUpDates(text: string, visitDate: CalendarDate): CalendarDate[] {
  const dayCount = parsePeriodDays(text, 'in');
  return union(listPossibleDates(text), dayCount ? [addDays(visitDate, dayCount)] : []);
}

function listValueFills(
  text: string,
  target: Exclude<ScanTarget, 'notes'>,
  { values, units, formatter: { formatDate } }: ScanContext,
): ScanFill[] {
  const buildFill = (label: string, value: unknown): ScanFill => ({
    label,
    changes: { [target]: value },
  });
  switch (target) {
    case 'clinic':
    case 'vet':
    case 'reason':
      return [buildFill(text, text)];
    case 'diagnoses':
    case 'procedures':
      return [buildFill(text, union(values[target].filter(Boolean), [text]))];
    case 'medicine':
      return [{ label: text, changes: { medications: addMedicine(values.medications, text) } }];
    case 'dose':
    case 'frequency': {
      const value = splitDirections(text)[target];
      return listMedicationFills(values, value, { [target]: value });
    }
    case 'until':
      return listEndDates(text, values.date).flatMap((until) =>
        listMedicationFills(values, formatDate(until), { until }),
      );
    case 'date':
      return listPossibleDates(text).map((date) => buildFill(formatDate(date), date));
    case 'followUpAt':
      return listFollowUpDates(text, values.date).map((date) => buildFill(formatDate(date), date));
    case 'weight':
      return listPossibleWeights(text, units).map((weight) =>
        buildFill(weight.text, createWeightInput(weight.grams, units)),
      );
    case 'temperature':
      return listPossibleTemperatures(text, units).map((celsius) =>
        buildFill(formatVital('tempC', celsius, units), createTemperatureInput(celsius, units)),
      );
    case 'heartRate':
    case 'respRate':
      return listPossibleRates(text, target).map((rate) =>
        buildFill(formatVital(target, rate, units), String(rate)),
      );
  }
}

/** Lists the readings of `line` for `target`: none if it does not fit, several if it is ambiguous. */
export function listScanFills(line: string, target: ScanTarget, context: ScanContext): ScanFill[] {
  if (target === 'notes') {
    return [{ label: line, changes: { notes: `${context.values.notes}\n${line}`.trim() } }];
  }
  const text = findLabeledValue(line, target) ?? line;
  return text === '' ? [] : listValueFills(text, target, context);
}
