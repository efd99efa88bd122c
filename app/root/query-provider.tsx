import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { buildChangeFilters, refreshQueries } from '@/hooks/useHouseholdQuery';
import { useServices } from '@/hooks/useServices';

// Queries read the local cache, so they need no network and go stale only when it changes.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { syncEngine } = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      syncEngine.subscribeToChanges(
        (change) => void refreshQueries(queryClient, buildChangeFilters(change)),
      ),
    [syncEngine, queryClient],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
