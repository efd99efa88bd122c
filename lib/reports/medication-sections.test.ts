import { DAY_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildFormatter, buildReminderEvent, buildVetRecord } from '@/dev/testing/factories';
import { buildReminderState } from '@/dev/testing/reminder-state';
import { buildMedicationSections } from '@/lib/reports/medication-sections';

const MELOXICAM = { id: 'meloxicam', name: 'Meloxicam', dose: '0.5 ml', frequency: 'Daily' };

function listRows(sources, now = DEFAULT_NOW) {
  const [current, earlier] = buildMedicationSections(sources, { formatter: buildFormatter(), now });
  return { current: current.rows, earlier: earlier.rows };
}

it.each([
  ['medicationId', { title: 'Pain relief', medicationId: MELOXICAM.id }],
  ['title', { title: 'meloxicam' }],
])('merges a prescription with the reminder that matches by %s', (_, fields) => {
  const sources = {
    vetRecords: [buildVetRecord({ medications: [MELOXICAM] })],
    reminderStates: [
      buildReminderState({ ...fields, category: 'medication' }, [buildReminderEvent()]),
    ],
  };

  expect(listRows(sources).current).toEqual([
    {
      label: 'Meloxicam',
      text: '0.5 ml · Daily',
      detail: 'Prescribed Jan 8, 2027\nLast recorded dose Jan 9, 2027, 08:00',
    },
  ]);
});

it('lists a medication reminder that has no prescription', () => {
  const state = buildReminderState({ title: 'Eye drops', category: 'medication', notes: '1 drop' });

  expect(listRows({ vetRecords: [], reminderStates: [state] }).current).toEqual([
    { label: 'Eye drops', text: '1 drop · Daily at 08:00', detail: null },
  ]);
});

it('omits reminders of other categories', () => {
  const reminderStates = [buildReminderState({ category: 'meal' })];

  expect(listRows({ vetRecords: [], reminderStates }).current).toEqual([]);
});

it('states a reminder’s notes that differ from its prescription', () => {
  const vetRecords = [buildVetRecord({ medications: [MELOXICAM] })];
  const state = buildReminderState({ title: 'Meloxicam', category: 'medication', notes: '0.3 ml' });

  const [row] = listRows({ vetRecords, reminderStates: [state] }).current;

  expect(row.detail).toContain('Reminder: 0.3 ml');
});

it('lists an old prescription without an end date as earlier medication', () => {
  const vetRecords = [buildVetRecord({ date: '2026-06-01', medications: [MELOXICAM] })];

  expect(listRows({ vetRecords, reminderStates: [] })).toMatchObject({
    current: [],
    earlier: [{ detail: 'Prescribed Jun 1, 2026\nNo end date, so it may continue' }],
  });
});

it.each([
  [1, ['Last recorded dose Jan 9, 2027, 08:00']],
  [31, []],
])('%i days after a course ended, lists %j as earlier medication', (dayCount, expectedDetails) => {
  const course = { category: 'medication', endDate: '2027-01-09' };
  const reminderStates = [buildReminderState(course, [buildReminderEvent()])];

  const { earlier } = listRows({ vetRecords: [], reminderStates }, DEFAULT_NOW + dayCount * DAY_MS);

  expect(earlier.map((row) => row.detail)).toEqual(expectedDetails);
});
