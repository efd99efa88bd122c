import type { UseQueryResult } from '@tanstack/react-query';

import { useHousehold } from '@/hooks/useHousehold';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { loadReminderStates, type ReminderState } from '@/lib/reminders/reminder-state';

export const REMINDER_STATE_COLLECTIONS = ['reminders', 'reminderEvents', 'rabbits'] as const;

export function useReminderStates(): UseQueryResult<ReminderState[]> {
  const { timeZone } = useHousehold();
  return useHouseholdQuery({
    key: ['reminderStates', timeZone],
    collections: REMINDER_STATE_COLLECTIONS,
    read: (syncEngine, id) => loadReminderStates(syncEngine, { id, timeZone }),
    keepsPreviousData: true,
  });
}
