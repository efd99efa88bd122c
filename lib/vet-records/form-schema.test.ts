import { buildVetRecord } from '@/dev/testing/factories';
import { buildFormValues, buildMedication } from '@/dev/testing/vet-records';
import { vetRecordFormSchema } from '@/lib/vet-records/form-schema';
import {
  createMedication,
  toVetRecordFields,
  toVetRecordFormValues,
  type VetRecordFormValues,
} from '@/lib/vet-records/form-values';

const submitValues = (values: VetRecordFormValues) =>
  toVetRecordFields(vetRecordFormSchema.validateSync(values));

describe('vet record form', () => {
  it('returns an unedited record unchanged in imperial units', () => {
    const record = buildVetRecord({
      clinic: 'Meadow Lane Vets',
      medications: [buildMedication()],
      vitals: { weightGrams: 1034, tempC: 38.9, heartRate: 200 },
      attachmentKeys: ['invoice'],
      ocrText: 'Invoice 1',
    });
    const units = { weightUnit: 'lbOz', temperatureUnit: 'fahrenheit', locale: 'en-US' } as const;

    const fields = submitValues(toVetRecordFormValues(record, '2027-01-09', units));

    expect({ ...record, ...fields }).toStrictEqual(record);
  });

  it('drops blank list rows', () => {
    const values = buildFormValues({
      diagnoses: [' Ileus ', ' '],
      medications: [createMedication()],
    });

    expect(submitValues(values)).toMatchObject({ diagnoses: ['Ileus'], medications: [] });
  });

  it('accepts vitals outside their usual range', () => {
    const values = buildFormValues({ heartRate: '90 bpm', respRate: '１８０' });

    expect(submitValues(values).vitals).toEqual({ heartRate: 90, respRate: 180 });
  });

  it.each<[string, Partial<VetRecordFormValues>, RegExp]>([
    ['medications[0].name', { medications: [buildMedication({ name: ' ' })] }, /medicine’s name/],
    [
      'medications[0].until',
      { medications: [buildMedication({ until: '2027-01-08' })] },
      /after the visit/,
    ],
    ['followUpAt', { followUpAt: '2027-01-08' }, /after the visit/],
    ['heartRate', { heartRate: '1800' }, /whole number between/],
    ['diagnoses[0]', { diagnoses: ['x'.repeat(1000)] }, /characters or fewer/],
    ['diagnoses', { diagnoses: Array(1000).fill('Ileus') }, /up to \d+/],
  ])('reports an invalid %s', async (path, overrides, expectedMessage) => {
    await expect(vetRecordFormSchema.validate(buildFormValues(overrides))).rejects.toMatchObject({
      path,
      message: expect.stringMatching(expectedMessage),
    });
  });
});
