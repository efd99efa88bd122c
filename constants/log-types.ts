import type { IconName } from '@/constants/icons';

/** In display order. Each name is also the type's color token. */
export const LOG_TYPES = [
  'feeding',
  'water',
  'hay',
  'litter',
  'behavior',
  'weight',
  'health',
] as const;

interface LogTypeDetails {
  label: string;
  icon: IconName;
  /** Whether one entry in the sheet can be saved for several rabbits. */
  allowsMultipleRabbits: boolean;
}

export const LOG_TYPE_DETAILS: Record<(typeof LOG_TYPES)[number], LogTypeDetails> = {
  feeding: { label: 'Feeding', icon: 'carrot', allowsMultipleRabbits: true },
  water: { label: 'Water', icon: 'water', allowsMultipleRabbits: true },
  hay: { label: 'Hay', icon: 'barley', allowsMultipleRabbits: true },
  litter: { label: 'Litter', icon: 'grain', allowsMultipleRabbits: true },
  behavior: { label: 'Behavior', icon: 'happy', allowsMultipleRabbits: true },
  weight: { label: 'Weight', icon: 'scale', allowsMultipleRabbits: false },
  health: { label: 'Health', icon: 'pulse', allowsMultipleRabbits: false },
};

export const APPETITE_LABELS = { all: 'All', some: 'Some', none: 'None' };

export const LEVEL_LABELS = { none: 'None', low: 'Low', normal: 'Normal', refilled: 'Refilled' };

export const LITTER_STATE_LABELS = { clean: 'Clean', changed: 'Changed', abnormal: 'Abnormal' };

export const FECAL_OUTPUT_LABELS = {
  normal: 'Normal',
  small: 'Small',
  few: 'Few',
  soft: 'Soft',
  strung: 'Strung',
  watery: 'Watery',
  none: 'None',
};

export const SEVERITY_LABELS = { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' };

export const MOOD_LABELS = new Map([
  [1, 'Very low'],
  [2, 'Low'],
  [3, 'Calm'],
  [4, 'Happy'],
  [5, 'Joyful'],
]);

/** Suggested behavior tags. They are stored as shown, like the ones that users type. */
export const BEHAVIOR_TAGS = [
  'Binkies',
  'Zoomies',
  'Flopped',
  'Playful',
  'Cuddly',
  'Grooming',
  'Digging',
  'Chewing',
  'Thumping',
  'Hiding',
  'Nipping',
];
