import type { ColorToken } from '@/constants/colors';
import type { DueStatus } from '@/lib/reminders/due-items';

export const DUE_STATUS_COLORS: Record<DueStatus, ColorToken> = {
  upcoming: 'onSurfaceVariant',
  snoozed: 'onSurfaceVariant',
  late: 'warning',
  overdue: 'error',
};

export const OUTCOME_ICONS = {
  completed: { icon: 'checkmark-done', color: 'primary' },
  skipped: { icon: 'play-skip-forward', color: 'onSurfaceVariant' },
  snoozed: { icon: 'alarm', color: 'household' },
  missed: { icon: 'alert', color: 'warning' },
} as const;
