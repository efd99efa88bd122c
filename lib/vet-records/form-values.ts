import { compact, isNull, omitBy, uniq } from 'es-toolkit';

import type { Medication, VetRecord, Vitals } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import type { CalendarDate } from '@/lib/time/calendar';
import {
  createTemperatureInput,
  parseTemperatureInput,
  type TemperatureInput,
} from '@/lib/units/temperature';
import type { UnitSettings } from '@/lib/units/types';
import { createWeightInput, parseWeightInput, type WeightInput } from '@/lib/units/weight-input';
import { convertEmptyToNull } from '@/lib/validation/text-schemas';
import {
  type Attachment,
  listAttachments,
  toAttachmentFields,
} from '@/lib/vet-records/attachments';
import { parseRate } from '@/lib/vet-records/vitals';

export interface VitalsFormValues {
  weight: WeightInput;
  temperature: TemperatureInput;
  heartRate: string;
  respRate: string;
}

export interface VetRecordFormValues extends VitalsFormValues {
  /** Generated before the first save, so that reminders can already link to the record. */
  id: string;
  date: CalendarDate;
  clinic: string;
  vet: string;
  reason: string;
  notes: string;
  diagnoses: string[];
  procedures: string[];
  medications: Medication[];
  followUpAt: CalendarDate | null;
  attachments: Attachment[];
}

export type VetRecordFields = Omit<
  VetRecord,
  'id' | 'householdId' | 'rabbitId' | 'authorId' | 'createdAt' | 'updatedAt'
>;

export function createMedication(): Medication {
  return { id: generateId(), name: '', dose: '', frequency: '' };
}

export function isBlankMedication({ name, dose, frequency, until }: Medication): boolean {
  return !(name || dose || frequency || until);
}

export function toVetRecordFormValues(
  record: VetRecord | undefined,
  today: CalendarDate,
  units: UnitSettings,
): VetRecordFormValues {
  return {
    id: record?.id ?? generateId(),
    date: record?.date ?? today,
    clinic: record?.clinic ?? '',
    vet: record?.vet ?? '',
    reason: record?.reason ?? '',
    notes: record?.notes ?? '',
    diagnoses: record?.diagnoses ?? [],
    procedures: record?.procedures ?? [],
    medications: record?.medications ?? [],
    weight: createWeightInput(record?.vitals.weightGrams ?? null, units),
    temperature: createTemperatureInput(record?.vitals.tempC ?? null, units),
    heartRate: String(record?.vitals.heartRate ?? ''),
    respRate: String(record?.vitals.respRate ?? ''),
    followUpAt: record?.followUpAt ?? null,
    attachments: record ? listAttachments(record) : [],
  };
}

/** Omits the vitals that are blank or invalid. */
export function toVitals(values: VitalsFormValues): Vitals {
  const vitals = {
    weightGrams: parseWeightInput(values.weight).value,
    tempC: parseTemperatureInput(values.temperature).value,
    heartRate: parseRate('heartRate', values.heartRate).value,
    respRate: parseRate('respRate', values.respRate).value,
  };
  return omitBy(vitals, isNull) as Vitals;
}

/** Converts validated `values`, dropping the list rows that were left blank. */
export function toVetRecordFields(values: VetRecordFormValues): VetRecordFields {
  return {
    date: values.date,
    clinic: convertEmptyToNull(values.clinic),
    vet: convertEmptyToNull(values.vet),
    reason: convertEmptyToNull(values.reason),
    notes: convertEmptyToNull(values.notes),
    diagnoses: uniq(compact(values.diagnoses)),
    procedures: uniq(compact(values.procedures)),
    medications: values.medications.filter(({ name }) => name !== ''),
    vitals: toVitals(values),
    followUpAt: values.followUpAt,
    ...toAttachmentFields(values.attachments),
  };
}
