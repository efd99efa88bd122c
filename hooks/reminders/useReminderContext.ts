import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { ReminderContext } from '@/lib/reminders/occurrence-actions';

export function useReminderContext(): ReminderContext {
  const { syncEngine, clock } = useServices();
  const { id, timeZone } = useHousehold();
  return { syncEngine, clock, household: { id, timeZone } };
}
