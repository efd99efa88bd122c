import type { ReactElement } from 'react';

import { ActionSheet, type ActionSheetOption } from '@/components/ui/ActionSheet';
import { useEventWriter } from '@/hooks/reminders/useEventWriter';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { type DueItem, followsOpenOccurrence } from '@/lib/reminders/due-items';
import { describeDayAndTime, describeTime } from '@/lib/reminders/due-text';
import { findNextOccurrence } from '@/lib/reminders/recurrence';
import { computeSnoozeUntil, SNOOZE_LABELS, SNOOZE_OPTIONS } from '@/lib/reminders/snooze';

interface SnoozeSheetProps {
  item: DueItem;
  onClose: () => void;
}

export function SnoozeSheet({ item, onClose }: SnoozeSheetProps): ReactElement {
  const { state, dueAt } = item;
  const eventWriter = useEventWriter();
  const context = { formatter: useFormatter(), now: useNow() };
  const occurrence = { reminderId: state.reminder.id, dueAt };
  const nextDueAt = findNextOccurrence(state.schedule, dueAt + 1);
  // Skipping an occurrence also closes the earlier ones.
  const canSkip = !followsOpenOccurrence(item, context.now);

  const snoozeOptions = SNOOZE_OPTIONS.map((option): ActionSheetOption => {
    const snoozeUntil = computeSnoozeUntil(option, dueAt, context.now, state.schedule.timeZone);
    return {
      label: SNOOZE_LABELS[option],
      description: `Until ${describeTime(snoozeUntil, context)}`,
      icon: option === 'tomorrow' ? 'sunny-outline' : 'alarm-outline',
      onPress: () => eventWriter.snooze(occurrence, option),
    };
  });
  const skipOption: ActionSheetOption = {
    label: 'Skip this time',
    description:
      nextDueAt === null
        ? 'This is the last one'
        : `Next due ${describeDayAndTime(nextDueAt, context)}`,
    icon: 'play-skip-forward-outline',
    onPress: () => eventWriter.skip(occurrence),
  };

  return (
    <ActionSheet
      title={`Snooze ${state.reminder.title}`}
      options={canSkip ? [...snoozeOptions, skipOption] : snoozeOptions}
      onClose={onClose}
    />
  );
}
