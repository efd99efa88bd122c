import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useNow } from '@/hooks/useNow';
import type { ReminderTextContext } from '@/lib/reminders/due-text';

/** `now` advances every minute and at the end of every snooze. Call this once per list, not per row. */
export function useReminderTextContext(): ReminderTextContext {
  const states = useReminderStates().data ?? [];
  const now = useNow(states.flatMap((state) => state.snoozes.map((snooze) => snooze.snoozeUntil)));
  return { now, formatter: useFormatter(), getMemberName: useMemberNames() };
}
