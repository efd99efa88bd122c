import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildFormatter, buildLog, TIME_ZONE } from '@/dev/testing/factories';
import type { LogEntryOf } from '@/lib/api/types';
import { toWallClock } from '@/lib/reminders/wall-clock';
import { toIsoString } from '@/lib/time/calendar';
import type { TrendTextContext } from '@/lib/trends/trend-text';
import { listWeights } from '@/lib/trends/weights';

export const TODAY = toWallClock(DEFAULT_NOW, TIME_ZONE).day;

export const TEXT_CONTEXT: TrendTextContext = {
  formatter: buildFormatter(),
  units: { weightUnit: 'g', temperatureUnit: 'celsius', locale: 'en-US' },
  today: TODAY,
};

export function buildWeightLog(at: string, weightGrams: number) {
  return buildLog({ type: 'weight', at, data: { weightGrams } });
}

export function buildWeightLogs(gramsByDaysAgo: Record<number, number>) {
  return Object.entries(gramsByDaysAgo).map(([daysAgo, grams]) =>
    buildWeightLog(toIsoString(DEFAULT_NOW - Number(daysAgo) * DAY_MS), grams),
  );
}

export function buildWeights(gramsByDaysAgo: Record<number, number>) {
  return listWeights(buildWeightLogs(gramsByDaysAgo), [], TIME_ZONE);
}

export function buildFeedingLog(hoursAgo: number, data: LogEntryOf<'feeding'>['data'] = {}) {
  return buildLog({ type: 'feeding', at: toIsoString(DEFAULT_NOW - hoursAgo * HOUR_MS), data });
}
