import { Fragment, type ReactElement, useState } from 'react';

import { FeedingFlagBanner } from '@/components/trends/FeedingFlagBanner';
import { LogCountHeatmap } from '@/components/trends/LogCountHeatmap';
import { ObservationGrid } from '@/components/trends/ObservationGrid';
import { VetSummaryBar } from '@/components/trends/VetSummaryBar';
import { WeightSection } from '@/components/trends/WeightSection';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useTrends } from '@/hooks/trends/useTrends';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { Rabbit } from '@/lib/api/types';
import { listDailyLogs } from '@/lib/trends/daily-logs';
import type { Trends } from '@/lib/trends/trends';

const DEFAULT_DAY_COUNT = 30;

export function TrendsTab({ rabbit }: { rabbit: Rabbit }): ReactElement {
  const { syncEngine } = useServices();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useTrends(rabbit.id, dayCount);

  return (
    <QueryState query={query}>
      {(trends) => (
        <>
          <ScreenScrollView onRefresh={syncEngine.syncAll}>
            <FeedingFlagBanner history={trends.history} />
            <WeightSection trends={trends} dayCount={dayCount} onDayCountChange={setDayCount} />
            <DayGrids trends={trends} />
          </ScreenScrollView>
          <VetSummaryBar rabbitId={rabbit.id} />
        </>
      )}
    </QueryState>
  );
}

function DayGrids({ trends: { logs, window } }: { trends: Trends }): ReactElement {
  const days = listDailyLogs(logs, window, useHousehold().timeZone);
  // The key resets the selected day, which may lie outside a shorter window.
  return (
    <Fragment key={window.dayCount}>
      <LogCountHeatmap days={days} />
      <ObservationGrid days={days} />
    </Fragment>
  );
}
