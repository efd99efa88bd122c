import type { ReactElement } from 'react';

import { CompleteButton } from '@/components/reminders/CompleteButton';
import { IconButton } from '@/components/ui/IconButton';
import { useOccurrenceActions } from '@/hooks/reminders/useOccurrenceActions';
import type { DueItem } from '@/lib/reminders/due-items';
import { describeOccurrence, type TimeTextContext } from '@/lib/reminders/due-text';
import { getLocalDay } from '@/lib/reminders/schedule';

interface DueActionsProps {
  item: DueItem;
  textContext: TimeTextContext;
}

export function DueActions({ item, textContext }: DueActionsProps): ReactElement {
  const { state, dueAt } = item;
  const { openSnoozeSheet } = useOccurrenceActions();
  const occurrenceLabel = describeOccurrence(item, textContext);
  const canSnooze =
    getLocalDay(state.schedule, dueAt) <= getLocalDay(state.schedule, textContext.now);
  return (
    <>
      {canSnooze && (
        <IconButton
          icon="alarm-outline"
          label={`Snooze ${occurrenceLabel}`}
          onPress={() => openSnoozeSheet(item)}
        />
      )}
      <CompleteButton state={state} dueAt={dueAt} occurrenceLabel={occurrenceLabel} />
    </>
  );
}
