import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useOccurrenceActions } from '@/hooks/reminders/useOccurrenceActions';
import { useAccount } from '@/hooks/useAccount';
import { usePermissions } from '@/hooks/usePermissions';
import type { ReminderEvent } from '@/lib/api/types';

interface UndoButtonProps {
  /** The events of one occurrence. The user's own is undone first. */
  events: readonly ReminderEvent[];
  /** Names the occurrence for screen readers. */
  occurrenceLabel: string;
}

/** Renders nothing if the user's role allows deleting none of `events`. */
export function UndoButton({ events, occurrenceLabel }: UndoButtonProps): ReactNode {
  const { id: userId } = useAccount();
  const { canModify } = usePermissions();
  const { undo } = useOccurrenceActions();
  const event = events.find(({ byUserId }) => byUserId === userId) ?? events.at(-1);
  if (!event || !canModify('reminderEvents', event)) return null;

  return (
    <IconButton
      icon="arrow-undo-outline"
      label={`Undo ${occurrenceLabel}`}
      onPress={() => undo(event)}
    />
  );
}
