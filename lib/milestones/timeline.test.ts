import { buildFormatter, buildMilestone, buildRabbit, RABBIT_ID } from '@/dev/testing/factories';
import { buildTimeline, describeMilestone } from '@/lib/milestones/timeline';

describe('buildTimeline', () => {
  it('groups by year, newest first', () => {
    const [may, october, march] = ['2024-05-04', '2024-10-01', '2025-03-01'].map((date) =>
      buildMilestone({ date }),
    );

    expect(buildTimeline([may, march, october], RABBIT_ID)).toEqual([
      { year: '2025', milestones: [march] },
      { year: '2024', milestones: [october, may] },
    ]);
  });

  it('omits the milestones of other rabbits', () => {
    expect(buildTimeline([buildMilestone({ rabbitId: 'pepper' })], RABBIT_ID)).toEqual([]);
  });
});

describe('describeMilestone', () => {
  it.each([
    [{}, '2024-03-01', 'May 4 · Gotcha day · 9 weeks old'],
    [{}, null, 'May 4 · Gotcha day'],
    [{}, '2024-06-01', 'May 4 · Gotcha day'],
    [{ category: 'first', title: 'First binky' }, null, 'May 4'],
    [{ category: 'other' }, null, 'May 4'],
  ])('describes %j with birth date %s as "%s"', (overrides, birthDate, expectedText) => {
    expect(
      describeMilestone(buildMilestone(overrides), buildRabbit({ birthDate }), buildFormatter()),
    ).toBe(expectedText);
  });
});
