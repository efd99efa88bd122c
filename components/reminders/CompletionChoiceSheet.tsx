import type { ReactElement } from 'react';

import { ActionSheet, type ActionSheetOption } from '@/components/ui/ActionSheet';
import { useEventWriter } from '@/hooks/reminders/useEventWriter';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format/duration';
import { joinDetails } from '@/lib/format/text';
import { describeCourseProgress } from '@/lib/reminders/course';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export interface CompletionChoice {
  state: ReminderState;
  /** The latest first. */
  dueTimes: number[];
}

export function CompletionChoiceSheet({
  state,
  dueTimes,
  onClose,
}: CompletionChoice & { onClose: () => void }): ReactElement {
  const eventWriter = useEventWriter();
  const formatter = useFormatter();
  const now = useNow();
  const options = dueTimes.map((dueAt): ActionSheetOption => ({
    label: formatter.formatRelativeDateTime(dueAt, now),
    description: joinDetails([
      describeCourseProgress(state, dueAt),
      dueAt > now ? 'Not due yet' : `Due ${formatTimeAgo(dueAt, now)}`,
    ]),
    icon: 'checkmark-circle-outline',
    onPress: () => eventWriter.complete({ reminderId: state.reminder.id, dueAt }),
  }));

  return (
    <ActionSheet
      title="Which one was done?"
      message={`${state.reminder.title} is still open for more than one time. Any before the one you choose will show as missed.`}
      options={options}
      onClose={onClose}
    />
  );
}
