import type { UseQueryResult } from '@tanstack/react-query';

import { useHousehold } from '@/hooks/useHousehold';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { useToday } from '@/hooks/useToday';
import { loadRabbitHistories, type RabbitHistory } from '@/lib/trends/history';
import { loadTrends, type Trends } from '@/lib/trends/trends';
import { createTrendWindow } from '@/lib/trends/window';

export const SPARKLINE_DAY_COUNT = 90;

const TREND_COLLECTIONS = ['logs', 'vetRecords', 'rabbits'] as const;

export function useTrends(rabbitId: string, dayCount: number): UseQueryResult<Trends> {
  const { timeZone } = useHousehold();
  const window = createTrendWindow(useToday(), dayCount);
  return useHouseholdQuery({
    key: ['trends', rabbitId, window, timeZone],
    collections: TREND_COLLECTIONS,
    read: (syncEngine, id) => loadTrends(syncEngine, { id, timeZone }, rabbitId, window),
    keepsPreviousData: true,
  });
}

/** One query serves Today and every row of the Rabbits list. Returns none while it loads. */
export function useRabbitHistories(): RabbitHistory[] {
  const { timeZone } = useHousehold();
  const window = createTrendWindow(useToday(), SPARKLINE_DAY_COUNT);
  const { data: histories = [] } = useHouseholdQuery({
    key: ['rabbitHistories', window, timeZone],
    collections: TREND_COLLECTIONS,
    read: (syncEngine, id) => loadRabbitHistories(syncEngine, { id, timeZone }, window),
    keepsPreviousData: true,
  });
  return histories;
}

export function useRabbitHistory(rabbitId: string): RabbitHistory | undefined {
  return useRabbitHistories().find(({ rabbit }) => rabbit.id === rabbitId);
}
