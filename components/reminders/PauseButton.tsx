import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useReminderContext } from '@/hooks/reminders/useReminderContext';
import { useToast } from '@/hooks/ui/useToast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Reminder } from '@/lib/api/types';
import { updateReminder } from '@/lib/reminders/update-reminder';

export function PauseButton({ reminder }: { reminder: Reminder }): ReactElement {
  const context = useReminderContext();
  const showToast = useToast();
  const { runAction: setPaused } = useAsyncAction(async (paused: boolean) => {
    await updateReminder(context, reminder, { paused });
    showToast({ message: `${reminder.title} ${paused ? 'paused' : 'resumed'}` });
  });

  return reminder.paused ? (
    <Button isCompact icon="play" label="Resume" onPress={() => setPaused(false)} />
  ) : (
    <Button
      isCompact
      variant="outlined"
      icon="pause"
      label="Pause"
      onPress={() => setPaused(true)}
    />
  );
}
