import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { type CalendarDate, toCalendarDate } from '@/lib/time/calendar';

/** Returns the current date in the household's time zone. */
export function useToday(): CalendarDate {
  return toCalendarDate(useNow(), useFormatter().timeZone);
}
