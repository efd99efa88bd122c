import { range } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildRabbit } from '@/dev/testing/factories';
import { buildWeights, TEXT_CONTEXT } from '@/dev/testing/trends';
import { listFlagNoticeGroups } from '@/lib/trends/flag-notices';
import type { RabbitHistory } from '@/lib/trends/history';

const WEIGHT_LOSS = { weights: buildWeights({ 10: 2000, 0: 1750 }) };
const FEEDING_GAP = { lastFeedingAt: DEFAULT_NOW - 24 * HOUR_MS };

function listGroups(...overrides: Partial<RabbitHistory>[]) {
  const defaults = { rabbit: buildRabbit(), weights: [], vetRecords: [], lastFeedingAt: undefined };
  const histories = overrides.map((history) => ({ ...defaults, ...history }));
  return listFlagNoticeGroups(histories, DEFAULT_NOW, TEXT_CONTEXT);
}

it('advises calling the vet about a loss', () => {
  expect(listGroups(WEIGHT_LOSS)).toMatchObject([
    { title: 'Clover lost 12.5% in 10 days', subtitle: '2,000 g to 1,750 g. Call your vet.' },
  ]);
});

it('states a gain without advice', () => {
  expect(listGroups({ weights: buildWeights({ 7: 800, 0: 900 }) })).toMatchObject([
    { title: 'Clover gained 12.5% in 7 days', subtitle: '800 g to 900 g' },
  ]);
});

it('describes a feeding gap as missing logs', () => {
  expect(listGroups(FEEDING_GAP)).toMatchObject([
    { title: 'No feeding logged in 24 h', subtitle: 'Clover · Last logged 24 h ago' },
  ]);
});

it.each([
  ['was never logged', undefined],
  ['was logged under 24 hours ago', DEFAULT_NOW - 24 * HOUR_MS + 1],
  ['was last logged over a week ago', DEFAULT_NOW - 169 * HOUR_MS],
])('has no notice when feeding %s', (_, lastFeedingAt) => {
  expect(listGroups({ lastFeedingAt })).toEqual([]);
});

it('has no notice for an archived rabbit', () => {
  const rabbit = buildRabbit({ archived: true });

  expect(listGroups({ ...WEIGHT_LOSS, ...FEEDING_GAP, rabbit })).toEqual([]);
});

it('collapses the flags of 20 rabbits into one group per category', () => {
  const histories = range(1, 21).map((number) => ({
    ...WEIGHT_LOSS,
    ...FEEDING_GAP,
    rabbit: buildRabbit({ name: `Kit ${number}` }),
  }));

  expect(listGroups(...histories)).toMatchObject([
    { title: 'Weight loss', subtitle: 'Kit 1, Kit 2 and 18 more' },
    { title: 'No feeding logged in 24 h', subtitle: 'Kit 1, Kit 2 and 18 more' },
  ]);
});
