import type { UseQueryResult } from '@tanstack/react-query';

import { DAY_MS } from '@/constants/durations';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { useServices } from '@/hooks/useServices';
import { useIsHouseholdDownloaded } from '@/hooks/useSyncStatus';
import { loadOpenAlerts, type OpenAlert } from '@/lib/alerts/open-alerts';

export function useOpenAlerts(): UseQueryResult<OpenAlert[]> {
  const { clock } = useServices();
  const isDownloaded = useIsHouseholdDownloaded();
  return useHouseholdQuery({
    key: ['openAlerts', isDownloaded],
    collections: ['rabbits', 'logs', 'alertResolutions'],
    // A partial download can hold an old urgent log without the record that closed its alert.
    read: (syncEngine, householdId) =>
      loadOpenAlerts(syncEngine, householdId, isDownloaded ? {} : { from: clock.now() - DAY_MS }),
    keepsPreviousData: true,
  });
}
