import { buildVetRecord } from '@/dev/testing/factories';
import { buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { buildMedication } from '@/dev/testing/vet-records';
import type { Medication, Reminder, VetRecord } from '@/lib/api/types';
import { listOpenPrescriptions } from '@/lib/vet-records/prescriptions';

const REMINDER = { title: 'Meloxicam', category: 'medication', startAt: buildIsoTime(1, '08:00') };

function buildVisit(date: string, medication: Partial<Medication> = {}) {
  return buildVetRecord({ date, medications: [buildMedication(medication)] });
}

function listStatuses(today: string, visit: VetRecord, reminder?: Partial<Reminder>) {
  const reminderStates = reminder ? [buildReminderState({ ...REMINDER, ...reminder })] : [];
  const prescriptions = listOpenPrescriptions({ vetRecords: [visit], reminderStates }, today);
  return prescriptions.map(({ status }) => status);
}

describe.each([{ until: '2027-01-09' }, { frequency: 'Twice daily for 7 days' }])(
  'a course from January 3 with %j',
  (medication) => {
    it.each([
      ['2027-01-02', []],
      ['2027-01-03', ['current']],
      ['2027-01-09', ['current']],
      ['2027-01-10', []],
    ])('on %s is listed as %j', (today, expectedStatuses) => {
      expect(listStatuses(today, buildVisit('2027-01-03', medication))).toEqual(expectedStatuses);
    });
  },
);

describe('a prescription from January 3 without an end date', () => {
  const visit = buildVisit('2027-01-03');

  it.each([
    ['2027-02-02', 'current'],
    ['2027-02-03', 'unconfirmed'],
  ])('on %s is %s without a reminder', (today, expectedStatus) => {
    expect(listStatuses(today, visit)).toEqual([expectedStatus]);
  });

  it('stays current while its reminder repeats', () => {
    expect(listStatuses('2028-01-09', visit, { endDate: null })).toEqual(['current']);
  });

  it('is unconfirmed while its reminder is paused', () => {
    expect(listStatuses('2027-01-09', visit, { paused: true })).toEqual(['unconfirmed']);
  });

  it('ends with its reminder', () => {
    expect(listStatuses('2027-01-09', visit, { endDate: '2027-01-08' })).toEqual([]);
  });

  it('ignores the reminder of a course that ended before the visit', () => {
    expect(listStatuses('2027-01-09', visit, { endDate: '2027-01-02' })).toEqual(['current']);
  });
});

it('keeps a tapering course current after its first period', () => {
  const visit = buildVisit('2027-01-03', { frequency: 'Twice daily for 3 days, then once daily' });

  expect(listStatuses('2027-01-09', visit)).toEqual(['current']);
});

it('lists only the later dose of a medicine that was prescribed again', () => {
  const vetRecords = [
    buildVisit('2026-12-01', { dose: '0.3 ml' }),
    buildVisit('2027-01-05', { name: 'meloxicam', dose: '0.5 ml' }),
  ];

  expect(listOpenPrescriptions({ vetRecords, reminderStates: [] }, '2027-01-09')).toMatchObject([
    { dose: '0.5 ml' },
  ]);
});
