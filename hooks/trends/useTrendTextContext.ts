import { useUnits } from '@/hooks/units/useUnits';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { toEpochDay } from '@/lib/reminders/wall-clock';
import type { TrendTextContext } from '@/lib/trends/trend-text';

export function useTrendTextContext(): TrendTextContext {
  return { formatter: useFormatter(), units: useUnits(), today: toEpochDay(useToday()) };
}
