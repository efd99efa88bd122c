import { compact } from 'es-toolkit';

import { DAY_MS, WEEK_MS } from '@/constants/durations';
import { toWallClock } from '@/lib/reminders/wall-clock';
import type { RabbitHistory } from '@/lib/trends/history';
import { findCurrentWeightFlag, type WeightFlag } from '@/lib/trends/weight-flags';

export interface FeedingFlag {
  kind: 'feeding';
  lastFeedingAt: number;
}

export type TrendFlag = WeightFlag | FeedingFlag;

const FEEDING_FLAG_LIFETIME_MS = WEEK_MS;

export function findFeedingFlag(
  { rabbit, lastFeedingAt }: RabbitHistory,
  now: number,
): FeedingFlag | undefined {
  if (rabbit.archived || lastFeedingAt === undefined) return undefined;
  return now - lastFeedingAt >= DAY_MS ? { kind: 'feeding', lastFeedingAt } : undefined;
}

/** Lists the flags for Today and the Rabbits list, where they expire. */
export function listCurrentFlags(
  history: RabbitHistory,
  now: number,
  timeZone: string,
): TrendFlag[] {
  if (history.rabbit.archived) return [];
  const feedingFlag = findFeedingFlag(history, now);
  return compact([
    findCurrentWeightFlag(history.weights, toWallClock(now, timeZone).day),
    feedingFlag && now - feedingFlag.lastFeedingAt <= FEEDING_FLAG_LIFETIME_MS && feedingFlag,
  ]);
}
