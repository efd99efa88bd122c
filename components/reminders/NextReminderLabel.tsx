import type { ReactNode } from 'react';

import { DueCaption } from '@/components/reminders/DueCaption';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useIsHouseholdDownloaded } from '@/hooks/useSyncStatus';
import { type DueItem, findNextDueItem } from '@/lib/reminders/due-items';
import { describeTime, type TimeTextContext } from '@/lib/reminders/due-text';
import { filterByRabbit } from '@/lib/reminders/reminder-state';

function describeNextItem({ state, status, remindAt }: DueItem, context: TimeTextContext): string {
  const { title } = state.reminder;
  if (status === 'overdue') return `Overdue: ${title}`;
  return `${status === 'late' ? 'Due' : 'Next'}: ${title}, ${describeTime(remindAt, context)}`;
}

export function NextReminderLabel({ rabbitId }: { rabbitId: string }): ReactNode {
  const { data: states } = useReminderStates();
  const formatter = useFormatter();
  const now = useNow();
  const isDownloaded = useIsHouseholdDownloaded();
  if (!states || !isDownloaded) return null;

  const item = findNextDueItem(filterByRabbit(states, rabbitId), now);
  return (
    <DueCaption status={item?.status} numberOfLines={2}>
      {item ? describeNextItem(item, { formatter, now }) : 'No reminders due'}
    </DueCaption>
  );
}
