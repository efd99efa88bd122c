import { buildFormatter, buildMilestone, buildRabbit } from '@/dev/testing/factories';
import { describeAnniversary, listAnniversaries } from '@/lib/milestones/anniversaries';

function listTitles(rabbit, milestones, today) {
  return listAnniversaries([rabbit], milestones, today).map(
    (anniversary) => describeAnniversary(anniversary, buildFormatter()).title,
  );
}

it.each([
  ['2024-03-01', '2027-03-01', ['Clover turns 3 today']],
  ['2024-03-01', '2027-03-02', []],
  ['2024-03-01', '2024-03-01', []],
  ['2024-02-29', '2027-02-28', ['Clover turns 3 today']],
  ['2024-02-29', '2027-03-01', []],
  ['2024-02-29', '2028-02-28', []],
  ['2024-02-29', '2028-02-29', ['Clover turns 4 today']],
])('for birth date %s on %s lists %j', (birthDate, today, expectedTitles) => {
  expect(listTitles(buildRabbit({ birthDate }), [], today)).toEqual(expectedTitles);
});

it('counts years from the earliest gotcha day', () => {
  const milestones = [
    buildMilestone({ date: '2025-05-04' }),
    buildMilestone({ date: '2024-05-04' }),
  ];

  expect(listAnniversaries([buildRabbit()], milestones, '2027-05-04')).toMatchObject([
    { category: 'gotchaDay', yearCount: 3 },
  ]);
});

it('uses a birthday milestone, without an age, when the birth date is unknown', () => {
  const milestone = buildMilestone({ category: 'birthday', date: '2026-03-01' });

  expect(listTitles(buildRabbit(), [milestone], '2027-03-01')).toEqual(['It’s Clover’s birthday']);
});

it('ignores a birthday milestone when the birth date is known', () => {
  const milestone = buildMilestone({ category: 'birthday', date: '2026-03-03' });

  expect(listTitles(buildRabbit({ birthDate: '2024-03-01' }), [milestone], '2027-03-03')).toEqual(
    [],
  );
});

it.each([{ category: 'neutered' }, { rabbitId: 'pepper' }])(
  'ignores a milestone with %j',
  (overrides) => {
    const milestone = buildMilestone({ date: '2024-05-04', ...overrides });

    expect(listTitles(buildRabbit(), [milestone], '2027-05-04')).toEqual([]);
  },
);
