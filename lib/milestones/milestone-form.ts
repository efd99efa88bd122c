import { type InferType, object, string } from 'yup';

import { MILESTONE_CATEGORIES, MILESTONE_CATEGORY_DETAILS } from '@/constants/milestone-categories';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Milestone, MilestoneCategory } from '@/lib/api/types';
import type { CalendarDate } from '@/lib/time/calendar';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/lib/validation/text-schemas';

export const milestoneFormSchema = object({
  category: string().oneOf(MILESTONE_CATEGORIES).required(),
  title: buildRequiredTextSchema(LIMITS.MilestoneCreate.title.maxLength, 'Enter a title.'),
  date: string().required(),
  note: buildOptionalTextSchema(LIMITS.MilestoneCreate.note.maxLength),
  photoKey: string().nullable().defined(),
});

export type MilestoneFormValues = InferType<typeof milestoneFormSchema>;

export function toMilestoneFormValues(
  milestone: Milestone | undefined,
  today: CalendarDate,
): MilestoneFormValues {
  if (!milestone) return { category: 'first', title: '', date: today, note: '', photoKey: null };
  const { category, title, date, note, photoKey } = milestone;
  return { category, title, date, note: note ?? '', photoKey };
}

/** Returns the title after a change to `newCategory`. A title that the user typed is kept. */
export function suggestTitle(
  { category, title }: MilestoneFormValues,
  newCategory: MilestoneCategory,
): string {
  const isUntouched = title === '' || title === MILESTONE_CATEGORY_DETAILS[category].suggestedTitle;
  return isUntouched ? MILESTONE_CATEGORY_DETAILS[newCategory].suggestedTitle : title;
}
