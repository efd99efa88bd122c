import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildFormatter, buildReminderEvent, buildVetRecord } from '@/dev/testing/factories';
import { buildReminderState } from '@/dev/testing/reminder-state';
import { listMedicationRows } from '@/lib/reports/medication-rows';

const CONTEXT = { formatter: buildFormatter(), now: DEFAULT_NOW };
const MELOXICAM = { id: 'meloxicam', name: 'Meloxicam', dose: '0.5 ml', frequency: 'Daily' };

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

  expect(listMedicationRows(sources, CONTEXT)).toEqual([
    {
      label: 'Meloxicam',
      text: '0.5 ml · Daily',
      detail: 'Prescribed Jan 8, 2027\nLast recorded dose Jan 9, 2027, 08:00',
    },
  ]);
});

it('lists a medication reminder that has no prescription', () => {
  const state = buildReminderState({ title: 'Eye drops', category: 'medication', notes: '1 drop' });

  expect(listMedicationRows({ vetRecords: [], reminderStates: [state] }, CONTEXT)).toEqual([
    { label: 'Eye drops', text: '1 drop · Daily at 08:00', detail: null },
  ]);
});

it('omits reminders of other categories', () => {
  const reminderStates = [buildReminderState({ category: 'meal' })];

  expect(listMedicationRows({ vetRecords: [], reminderStates }, CONTEXT)).toEqual([]);
});
