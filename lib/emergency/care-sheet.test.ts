import { buildFormatter, buildRabbit, buildVetRecord } from '@/dev/testing/factories';
import { buildInstant, buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { buildCareSheet } from '@/lib/emergency/care-sheet';

const CONTEXT = {
  householdName: 'Burrow',
  formatter: buildFormatter(),
  now: buildInstant(9, '07:00'),
};
const vetRecords = [
  buildVetRecord({ medications: [{ name: 'Meloxicam', dose: '1 syringe', frequency: 'Daily' }] }),
];

function listCloverRows(reminders, overrides = {}) {
  const reminderStates = reminders.map((reminder) => buildReminderState(reminder));
  const records = {
    rabbits: [buildRabbit()],
    reminderStates,
    vetRecords: [],
    vetContacts: [],
    ...overrides,
  };
  return buildCareSheet(records, CONTEXT).sections.find(({ title }) => title === 'Clover')?.rows;
}

it('orders the routine by frequency, then by time of day', () => {
  const rows = listCloverRows([
    { title: 'Brush', repeat: { kind: 'weekly', weekdays: [6] } },
    { title: 'Greens', startAt: buildIsoTime(9, '18:00') },
    { title: 'Breakfast' },
  ]);

  expect(rows.map((row) => row.text)).toEqual(['Breakfast', 'Greens', 'Brush']);
});

it('omits a paused reminder', () => {
  expect(listCloverRows([{ paused: true }])).toEqual([]);
});

it('omits an ended course whose last dose is unanswered', () => {
  const course = {
    category: 'medication',
    startAt: buildIsoTime(2, '08:00'),
    endDate: '2027-01-08',
  };

  expect(listCloverRows([course])).toEqual([]);
});

it('merges a prescription with its reminder', () => {
  expect(listCloverRows([{ title: 'Meloxicam', category: 'medication' }], { vetRecords })).toEqual([
    {
      label: 'Medication',
      text: 'Meloxicam',
      detail: 'Daily at 08:00\nPrescribed: 1 syringe · Daily',
    },
  ]);
});

it('lists a prescription that has no reminder', () => {
  expect(listCloverRows([], { vetRecords })).toMatchObject([{ text: 'Meloxicam' }]);
});

it('tells the sitter to ask before giving an old prescription without an end date', () => {
  const [row] = listCloverRows([], { vetRecords: [{ ...vetRecords[0], date: '2026-06-01' }] });

  expect(row.detail).toContain('Ask the owner before giving it.');
});

it('states the start date of a medication that begins later', () => {
  const [row] = listCloverRows([{ category: 'medication', startAt: buildIsoTime(12, '18:00') }]);

  expect(row.detail).toBe('Daily at 18:00 · starts Jan 12, 2027');
});

it.each(['cleaning', 'medication'])(
  'states the next date of a %s reminder that skips days',
  (category) => {
    const [row] = listCloverRows([{ category, repeat: { kind: 'everyNDays', n: 2 } }]);

    expect(row.detail).toContain('next due Jan 9, 2027');
  },
);

it('omits an archived rabbit', () => {
  expect(listCloverRows([], { rabbits: [buildRabbit({ archived: true })] })).toBeUndefined();
});
