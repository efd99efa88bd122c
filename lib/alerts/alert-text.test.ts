import { buildFormatter, buildLog } from '@/dev/testing/factories';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { summarizeSigns } from '@/lib/alerts/alert-text';

const CONTEXT = { describeInstant: buildFormatter().formatTime, getMemberName: () => 'Sam' };

it.each([
  ['feeding', { food: 'Romaine', appetite: 'none' }, 'Ate none'],
  ['litter', { state: 'clean', fecalOutput: 'none' }, 'No droppings'],
  ['behavior', { mood: 2, tags: ['Hiding', 'hunched'] }, 'Hunched'],
  ['health', { tags: ['headTilt'], severity: 'mild' }, 'Head tilt'],
  ['health', { tags: ['limping'], severity: 'severe' }, 'Limping (severe)'],
  ['health', { tags: [], severity: 'severe' }, 'Health problem (severe)'],
])('describes a %s log with %j as %s', (type, data, expectedSign) => {
  expect(summarizeSigns([buildLog({ type, data })], CONTEXT)).toMatchObject([
    { sign: expectedSign },
  ]);
});

it('merges the logs of a repeated sign', () => {
  const logs = ['18:00', '12:00'].map((time) =>
    buildLog({ type: 'feeding', data: { appetite: 'none' }, at: buildIsoTime(8, time) }),
  );

  expect(summarizeSigns(logs, CONTEXT)).toMatchObject([
    { attribution: 'Logged by Sam, 18:00\n2 times since 12:00' },
  ]);
});
