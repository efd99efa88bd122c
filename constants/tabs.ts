import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

/** The bottom tabs, in order. `name` is both the route name and the label. */
export const TABS = [
  { name: 'Today', icon: 'sunny', color: 'today' },
  { name: 'Rabbits', icon: 'rabbit', color: 'rabbits' },
  { name: 'Resources', icon: 'book', color: 'resources' },
  { name: 'Household', icon: 'people', color: 'household' },
] as const satisfies readonly { name: string; icon: IconName; color: ColorToken }[];
