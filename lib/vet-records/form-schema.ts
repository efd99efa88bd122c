import {
  type AnyObject,
  array,
  type ArraySchema,
  mixed,
  object,
  type ObjectSchema,
  string,
  type TestContext,
} from 'yup';

import { LIMITS } from '@/lib/api/generated/limits';
import {
  buildMeasurementSchema,
  optionalTemperatureSchema,
  optionalWeightSchema,
} from '@/lib/units/schemas';
import { buildOptionalTextSchema } from '@/lib/validation/text-schemas';
import type { Attachment } from '@/lib/vet-records/attachments';
import { isBlankMedication, type VetRecordFormValues } from '@/lib/vet-records/form-values';
import { parseRate } from '@/lib/vet-records/vitals';

const BEFORE_VISIT_MESSAGE = 'Choose a date on or after the visit.';
const MAX_ITEMS_MESSAGE = 'A record holds up to ${max} of these.';

function isNotBeforeVisit(date: string | null | undefined, { from }: TestContext): boolean {
  const formValues: VetRecordFormValues = from?.at(-1)?.value;
  return !date || date >= formValues.date;
}

function buildTextListSchema(name: 'diagnoses' | 'procedures'): ArraySchema<string[], AnyObject> {
  const { items, maxItems } = LIMITS.VetRecordCreate[name];
  return array(buildOptionalTextSchema(items.maxLength)).defined().max(maxItems, MAX_ITEMS_MESSAGE);
}

const medicationSchema = object({
  id: string(),
  name: buildOptionalTextSchema(LIMITS.Medication.name.maxLength).test(
    'required',
    'Enter the medicine’s name.',
    (name, { parent }) => name !== '' || isBlankMedication(parent),
  ),
  dose: buildOptionalTextSchema(LIMITS.Medication.dose.maxLength),
  frequency: buildOptionalTextSchema(LIMITS.Medication.frequency.maxLength),
  until: string().test('minDate', BEFORE_VISIT_MESSAGE, isNotBeforeVisit),
});

export const vetRecordFormSchema: ObjectSchema<VetRecordFormValues> = object({
  id: string().required(),
  date: string().required(),
  clinic: buildOptionalTextSchema(LIMITS.VetRecordCreate.clinic.maxLength),
  vet: buildOptionalTextSchema(LIMITS.VetRecordCreate.vet.maxLength),
  reason: buildOptionalTextSchema(LIMITS.VetRecordCreate.reason.maxLength),
  notes: buildOptionalTextSchema(LIMITS.VetRecordCreate.notes.maxLength),
  diagnoses: buildTextListSchema('diagnoses'),
  procedures: buildTextListSchema('procedures'),
  medications: array(medicationSchema)
    .defined()
    .max(LIMITS.VetRecordCreate.medications.maxItems, MAX_ITEMS_MESSAGE),
  weight: optionalWeightSchema,
  temperature: optionalTemperatureSchema,
  heartRate: buildMeasurementSchema((text: string) => parseRate('heartRate', text)),
  respRate: buildMeasurementSchema((text: string) => parseRate('respRate', text)),
  followUpAt: string().defined().nullable().test('minDate', BEFORE_VISIT_MESSAGE, isNotBeforeVisit),
  attachments: mixed<Attachment[]>().defined(),
});
