import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { useHousehold } from '@/hooks/useHousehold';
import { useIsHouseholdDownloaded } from '@/hooks/useSyncStatus';
import { type Agenda, buildAgenda } from '@/lib/reminders/agenda';
import { type CalendarDate, getDayRange } from '@/lib/time/calendar';

interface AgendaQuery {
  data: Agenda | undefined;
  isError: boolean;
  refetch(): unknown;
}

const EMPTY_AGENDA: Agenda = { hasReminders: false, groups: [], snoozed: [], progressItems: [] };

/** The agenda is empty until the first download ends, since missing events would reopen doses. */
export function useAgenda(today: CalendarDate, now: number): AgendaQuery {
  const statesQuery = useReminderStates();
  const { query: rabbitsQuery, activeRabbits: rabbits } = useRabbits();
  const isDownloaded = useIsHouseholdDownloaded();
  const day = getDayRange(today, useHousehold().timeZone);
  const states = rabbitsQuery.data && statesQuery.data;
  return {
    data: isDownloaded ? states && buildAgenda({ states, rabbits, day, now }) : EMPTY_AGENDA,
    isError: statesQuery.isError || rabbitsQuery.isError,
    refetch: () => Promise.all([statesQuery.refetch(), rabbitsQuery.refetch()]),
  };
}
