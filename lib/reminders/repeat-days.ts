import { DAY_MS } from '@/constants/durations';
import type { Schedule } from '@/lib/reminders/schedule';
import { type EpochDay, getIsoWeekday } from '@/lib/reminders/wall-clock';

/** The days that a repeat selects, indexed from 0 at the start. Both methods take constant time. */
export interface RepeatDays {
  getDay(index: number): EpochDay;
  /** Equals the index of the first selected day on or after `day`, which must not precede the start. */
  countBefore(day: EpochDay): number;
}

function createDailyDays(startDay: EpochDay, dayStep: number): RepeatDays {
  return {
    getDay: (index) => startDay + index * dayStep,
    countBefore: (day) => Math.ceil((day - startDay) / dayStep),
  };
}

function createWeeklyDays(startDay: EpochDay, weekdays: readonly number[]): RepeatDays {
  const dayOffsets = weekdays
    .map((weekday) => (weekday - getIsoWeekday(startDay) + 7) % 7)
    .sort((left, right) => left - right);
  return {
    getDay(index) {
      const weekCount = Math.floor(index / dayOffsets.length);
      return startDay + weekCount * 7 + (dayOffsets[index % dayOffsets.length] ?? 0);
    },
    countBefore(day) {
      const weekCount = Math.floor((day - startDay) / 7);
      const earlierOffsets = dayOffsets.filter((offset) => offset < (day - startDay) % 7);
      return weekCount * dayOffsets.length + earlierOffsets.length;
    },
  };
}

function createMonthlyDays(startDay: EpochDay, monthStep: number): RepeatDays {
  const start = new Date(startDay * DAY_MS);
  const startYear = start.getUTCFullYear();

  function getDay(index: number): EpochDay {
    const month = start.getUTCMonth() + index * monthStep;
    const lastOfMonth = Date.UTC(startYear, month + 1, 0);
    return Math.min(Date.UTC(startYear, month, start.getUTCDate()), lastOfMonth) / DAY_MS;
  }

  function countBefore(day: EpochDay): number {
    const date = new Date(day * DAY_MS);
    const monthCount =
      (date.getUTCFullYear() - startYear) * 12 + date.getUTCMonth() - start.getUTCMonth();
    const index = Math.floor(monthCount / monthStep);
    return getDay(index) < day ? index + 1 : index;
  }

  return { getDay, countBefore };
}

export function createRepeatDays({ kind, start, dayStep, weekdays }: Schedule): RepeatDays {
  if (kind === 'weekly') return createWeeklyDays(start.day, weekdays);
  if (kind === 'monthly') return createMonthlyDays(start.day, 1);
  if (kind === 'yearly') return createMonthlyDays(start.day, 12);
  return createDailyDays(start.day, dayStep);
}
