import { DateTime } from 'luxon';

import type { Milestone, MilestoneCategory, Rabbit } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';
import { formatCount } from '@/lib/format/text';
import type { CalendarDate } from '@/lib/time/calendar';

export interface Anniversary {
  rabbit: Rabbit;
  category: 'birthday' | 'gotchaDay';
  /** The date being commemorated. */
  date: CalendarDate;
  yearCount: number;
}

/** Returns null unless `today` is an anniversary. February 29 recurs on the 28th in common years. */
function countAnniversaryYears(date: CalendarDate, today: CalendarDate): number | null {
  const start = DateTime.fromISO(date, { zone: 'utc' });
  const yearCount = DateTime.fromISO(today, { zone: 'utc' }).year - start.year;
  return yearCount > 0 && start.plus({ years: yearCount }).toISODate() === today ? yearCount : null;
}

function findEarliestDate(
  milestones: readonly Milestone[],
  rabbitId: string,
  category: MilestoneCategory,
): CalendarDate | undefined {
  return milestones
    .filter((milestone) => milestone.rabbitId === rabbitId && milestone.category === category)
    .map(({ date }) => date)
    .sort()[0];
}

export function listAnniversaries(
  rabbits: readonly Rabbit[],
  milestones: readonly Milestone[],
  today: CalendarDate,
): Anniversary[] {
  const anniversaries: Anniversary[] = [];
  for (const rabbit of rabbits) {
    const dates = {
      birthday: rabbit.birthDate ?? findEarliestDate(milestones, rabbit.id, 'birthday'),
      gotchaDay: findEarliestDate(milestones, rabbit.id, 'gotchaDay'),
    };
    for (const category of ['birthday', 'gotchaDay'] as const) {
      const date = dates[category];
      const yearCount = date ? countAnniversaryYears(date, today) : null;
      if (date && yearCount) anniversaries.push({ rabbit, category, date, yearCount });
    }
  }
  return anniversaries;
}

export function describeAnniversary(
  { rabbit, category, date, yearCount }: Anniversary,
  { formatDate }: Formatter,
): { title: string; subtitle: string } {
  if (category === 'gotchaDay') {
    return {
      title: `It’s ${rabbit.name}’s gotcha day`,
      subtitle: `Came home ${formatCount(yearCount, 'year')} ago today`,
    };
  }
  // A birthday milestone can mark any birthday, so only the birth date gives an age.
  return rabbit.birthDate
    ? { title: `${rabbit.name} turns ${yearCount} today`, subtitle: `Born ${formatDate(date)}` }
    : {
        title: `It’s ${rabbit.name}’s birthday`,
        subtitle: `Celebrated every ${formatDate(date, 'dayMonth')}`,
      };
}
