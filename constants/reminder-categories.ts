import type { IconName } from '@/constants/icons';

export const REMINDER_CATEGORIES = {
  meal: { label: 'Meal', icon: 'carrot' },
  medication: { label: 'Medication', icon: 'pill' },
  grooming: { label: 'Grooming', icon: 'cut' },
  cleaning: { label: 'Cleaning', icon: 'broom' },
  checkup: { label: 'Checkup', icon: 'stethoscope' },
  other: { label: 'Other', icon: 'notifications' },
} as const satisfies Record<string, { label: string; icon: IconName }>;

export const REMINDER_CATEGORY_IDS = Object.keys(
  REMINDER_CATEGORIES,
) as (keyof typeof REMINDER_CATEGORIES)[];
