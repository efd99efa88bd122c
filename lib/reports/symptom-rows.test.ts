import { range } from 'es-toolkit';

import { buildLog } from '@/dev/testing/factories';
import { buildFeedingLog, TEXT_CONTEXT } from '@/dev/testing/trends';
import { listSymptomRows } from '@/lib/reports/symptom-rows';

function buildHealthLog(tags: string[], notes: string | null = null) {
  return buildLog({ type: 'health', data: { tags, severity: 'mild' }, notes });
}

it('ignores logs that report nothing unusual', () => {
  const logs = [
    buildLog(),
    buildFeedingLog(1),
    buildLog({ type: 'litter', data: { state: 'clean' } }),
    buildLog({ type: 'behavior', data: { mood: 3, tags: [] } }),
  ];

  expect(listSymptomRows(logs, TEXT_CONTEXT)).toEqual([]);
});

it('merges a repeated symptom into one row with its onset', () => {
  const logs = [0, 24, 48].map((hoursAgo) => buildFeedingLog(hoursAgo, { appetite: 'some' }));

  expect(listSymptomRows(logs, TEXT_CONTEXT)).toMatchObject([
    { label: 'Jan 9, 09:41', text: 'Ate some · 3 times since Jan 7' },
  ]);
});

it('retains the note of each health log without tags', () => {
  const logs = [buildHealthLog([], 'Limping'), buildHealthLog([], 'Red eye')];

  expect(listSymptomRows(logs, TEXT_CONTEXT)).toMatchObject([
    { detail: 'Limping' },
    { detail: 'Red eye' },
  ]);
});

it('lists an urgent sign before newer symptoms', () => {
  const logs = [buildHealthLog(['sneezing']), buildFeedingLog(72, { appetite: 'none' })];

  expect(listSymptomRows(logs, TEXT_CONTEXT)[0]).toMatchObject({
    text: 'Ate none',
    emphasis: 'error',
  });
});

it('states how many symptoms it omits', () => {
  const logs = range(12).map((index) => buildHealthLog([`Sign ${index}`]));

  expect(listSymptomRows(logs, TEXT_CONTEXT).at(-1)).toEqual({
    text: '2 earlier symptoms not shown',
  });
});

it('truncates a long note without splitting a character', () => {
  const [row] = listSymptomRows([buildHealthLog([], '🐇'.repeat(201))], TEXT_CONTEXT);

  expect(row?.detail).toBe(`${'🐇'.repeat(200)}…`);
});
