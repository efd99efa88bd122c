import { buildVetRecord } from '@/dev/testing/factories';
import type { Medication } from '@/lib/api/types';
import { listCurrentMedications } from '@/lib/vet-records/current-medications';

const buildPrescription = (date: string, medication: Partial<Medication> = {}) =>
  buildVetRecord({
    date,
    medications: [{ name: 'Meloxicam', dose: '', frequency: '', ...medication }],
  });

describe('listCurrentMedications', () => {
  it.each([
    ['2027-01-02', 0],
    ['2027-01-03', 1],
    ['2027-01-09', 1],
    ['2027-01-10', 0],
  ])('on %s lists %i of a course from January 3 to 9', (date, expectedCount) => {
    const records = [buildPrescription('2027-01-03', { until: '2027-01-09' })];

    expect(listCurrentMedications(records, date)).toHaveLength(expectedCount);
  });

  it('lists an old medication that has no end date', () => {
    expect(listCurrentMedications([buildPrescription('2025-03-01')], '2027-01-09')).toMatchObject([
      { name: 'Meloxicam', startDate: '2025-03-01' },
    ]);
  });

  it('lists only the later dose of a medicine that was prescribed again', () => {
    const records = [
      buildPrescription('2026-12-01', { dose: '0.3 ml' }),
      buildPrescription('2027-01-05', { name: 'meloxicam', dose: '0.5 ml' }),
    ];

    expect(listCurrentMedications(records, '2027-01-09')).toMatchObject([{ dose: '0.5 ml' }]);
  });
});
