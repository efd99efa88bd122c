import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useNow } from '@/hooks/useNow';
import type { AttributionContext } from '@/lib/alerts/alert-text';
import { describeDayAndTime } from '@/lib/reminders/due-text';

/** Describes instants relative to the current day, as in "today at 8:00". */
export function useAttributionContext(): AttributionContext {
  const timeContext = { formatter: useFormatter(), now: useNow() };
  return {
    describeInstant: (instant) => describeDayAndTime(instant, timeContext),
    getMemberName: useMemberNames(),
  };
}
