import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the error, loading or loaded state of a React Query result. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}
