import { orderBy, uniq } from 'es-toolkit';

import { MILESTONE_CATEGORY_DETAILS } from '@/constants/milestone-categories';
import type { Milestone, Rabbit } from '@/lib/api/types';
import { formatAge } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';

export interface TimelineYear<Item> {
  year: string;
  milestones: Item[];
}

function getYear({ date }: Milestone): string {
  return date.slice(0, 'YYYY'.length);
}

/** Returns the milestones of one rabbit by year, newest first. */
export function buildTimeline<Item extends Milestone>(
  milestones: readonly Item[],
  rabbitId: string,
): TimelineYear<Item>[] {
  const sortedMilestones = orderBy(
    milestones.filter((milestone) => milestone.rabbitId === rabbitId),
    ['date', ({ createdAt }) => Date.parse(createdAt)],
    ['desc', 'desc'],
  );
  return uniq(sortedMilestones.map(getYear)).map((year) => ({
    year,
    milestones: sortedMilestones.filter((milestone) => getYear(milestone) === year),
  }));
}

/** Returns "May 4 · Gotcha day · 9 weeks old", omitting a category that adds nothing to the title. */
export function describeMilestone(
  { category, date, title }: Milestone,
  { birthDate }: Rabbit,
  { formatDate }: Formatter,
): string {
  const categoryLabel = MILESTONE_CATEGORY_DETAILS[category].label.replace('…', '');
  const isCategoryEvident =
    category === 'other' || title.toLowerCase().includes(categoryLabel.toLowerCase());
  return joinDetails([
    formatDate(date, 'dayMonth'),
    !isCategoryEvident && categoryLabel,
    birthDate !== null && birthDate < date && `${formatAge(birthDate, date)} old`,
  ]);
}
