import { buildVetRecord } from '@/dev/testing/factories';
import { findSearchExcerpt, searchVetRecords } from '@/lib/vet-records/search';

const RECORD = buildVetRecord({
  clinic: 'Clinique Vétérinaire',
  vet: 'Dr. Muller',
  reason: 'Drooling',
  notes: 'Soft food only',
  diagnoses: ['Molar spurs'],
  procedures: ['Dental burr'],
  medications: [{ name: 'Meloxicam', dose: '0.5 ml', frequency: 'BID' }],
  ocrText: 'Invoice 86465\nTotal due $300.77',
});

describe('searchVetRecords', () => {
  it.each([
    'veterinaire',
    'Müller',
    'DROOL',
    'soft',
    'burr',
    '0.5 ml',
    '86465',
    ' spurs  meloxicam ',
  ])('finds the record by %j', (query) => {
    expect(searchVetRecords([buildVetRecord(), RECORD], query)).toEqual([RECORD]);
  });

  it('lists every record, latest visit first, for a blank query', () => {
    const [earlier, later] = [
      buildVetRecord({ date: '2026-05-01' }),
      buildVetRecord({ date: '2026-11-01' }),
    ];

    expect(searchVetRecords([earlier, later], ' ')).toEqual([later, earlier]);
  });
});

describe('findSearchExcerpt', () => {
  it('returns the recognized line that matches', () => {
    expect(findSearchExcerpt(RECORD, 'total')).toBe('Total due $300.77');
  });
});
