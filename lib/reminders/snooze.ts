import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { parseTimeOfDay, toInstant, toWallClock } from '@/lib/reminders/wall-clock';

export const SNOOZE_OPTIONS = ['15min', '1h', '3h', 'tomorrow'] as const;

export type SnoozeOption = (typeof SNOOZE_OPTIONS)[number];

export const SNOOZE_LABELS: Record<SnoozeOption, string> = {
  '15min': '15 min',
  '1h': '1 h',
  '3h': '3 h',
  tomorrow: 'Tomorrow',
};

const SNOOZE_DURATIONS_MS = { '15min': 15 * MINUTE_MS, '1h': HOUR_MS, '3h': 3 * HOUR_MS };
const TOMORROW_TIME_MS = parseTimeOfDay('09:00');

/** Counts from the later of `now` and `dueAt`. */
export function computeSnoozeUntil(
  option: SnoozeOption,
  dueAt: number,
  now: number,
  timeZone: string,
): number {
  const from = Math.max(now, dueAt);
  if (option !== 'tomorrow') return from + SNOOZE_DURATIONS_MS[option];
  return toInstant(
    { day: toWallClock(from, timeZone).day + 1, timeMs: TOMORROW_TIME_MS },
    timeZone,
  );
}
