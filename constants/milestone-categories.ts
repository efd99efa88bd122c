import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface MilestoneCategoryDetails {
  label: string;
  icon: IconName;
  color: ColorToken;
  /** Fills an untouched title when the category is chosen. */
  suggestedTitle: string;
}

export const MILESTONE_CATEGORIES = [
  'gotchaDay',
  'birthday',
  'neutered',
  'bonded',
  'first',
  'other',
] as const;

export const MILESTONE_CATEGORY_DETAILS: Record<
  (typeof MILESTONE_CATEGORIES)[number],
  MilestoneCategoryDetails
> = {
  gotchaDay: { label: 'Gotcha day', icon: 'home', color: 'rabbits', suggestedTitle: 'Came home' },
  birthday: {
    label: 'Birthday',
    icon: 'cake-variant',
    color: 'weight',
    suggestedTitle: 'Birthday',
  },
  neutered: { label: 'Neutered', icon: 'bandage', color: 'health', suggestedTitle: 'Neutered' },
  bonded: { label: 'Bonded', icon: 'heart', color: 'behavior', suggestedTitle: 'Bonded' },
  first: { label: 'First…', icon: 'star', color: 'hay', suggestedTitle: '' },
  other: { label: 'Other', icon: 'flag', color: 'water', suggestedTitle: '' },
};
